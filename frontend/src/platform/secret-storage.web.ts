// Browsers have no keychain; their storage is private to the server's origin.
export { default as secretStorage } from '@react-native-async-storage/async-storage';
