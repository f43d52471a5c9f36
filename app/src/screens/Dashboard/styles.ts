import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  rings: { alignItems: 'flex-start', justifyContent: 'space-around' },
});
