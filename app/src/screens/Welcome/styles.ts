import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';

export const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.md },
  links: { justifyContent: 'center' },
});
