// Nothing on the web uses gesture-handler.
export { View as GestureRoot } from 'react-native';
