import { ScrollView } from 'react-native';

// A browser makes room for the keyboard, and scrolls to the focused field, by itself.
export const KeyboardProvider = ({ children }) => children;

export function FormScrollView({ footer, ground, ...props }) {
  return (
    <>
      <ScrollView {...props} />
      {footer}
    </>
  );
}
