export const DeleteAccountItem = () => null;
