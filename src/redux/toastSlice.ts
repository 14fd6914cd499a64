import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type ToastMessage = 'writeFailed' | 'deleteFailed' | 'linkFailed';

const initialState: { message: ToastMessage | null } = { message: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: (_, action: PayloadAction<ToastMessage>) => ({ message: action.payload }),
    hideToast: () => initialState,
  },
});

export const { showToast, hideToast } = toastSlice.actions;
