import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, tone, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
