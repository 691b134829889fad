export const ToastHost = () => null;
