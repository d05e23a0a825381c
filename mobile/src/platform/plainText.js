import { Text } from 'react-native';

/** A text that takes no press and is never measured, as cheaply as the platform can draw it. */
export const plainText = (props, children) => <Text {...props}>{children}</Text>;
