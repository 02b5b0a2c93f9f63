import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'parkingReminder', initialState: {}, reducers: {} }).reducer;
