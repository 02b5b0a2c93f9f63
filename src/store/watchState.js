import { addListener } from '@reduxjs/toolkit';

/** Dispatch it to call `onChange(value)` whenever the selected value changes; returns the unsubscribe function. */
export const watchState = (selectValue, onChange) =>
  addListener({
    predicate: (action, state, previousState) =>
      selectValue(state) !== selectValue(previousState),
    effect: (action, { getState }) => onChange(selectValue(getState())),
  });
