import { KeyboardAvoidingView } from 'react-native';

/** A full-screen view that keeps its content above the keyboard. */
export const KeyboardAvoider = (props) => <KeyboardAvoidingView behavior="padding" {...props} />;
