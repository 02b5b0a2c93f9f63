import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'mapPreferences', initialState: {}, reducers: {} }).reducer;
