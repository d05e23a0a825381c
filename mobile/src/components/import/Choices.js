import { StyleSheet } from 'react-native';
import Chip from '../Chip';
import Field from '../Field';
import Row from '../Row';

/** One choice among `options` that quote a file, and so can be of any length and number. */
export default function Choices({ label, options, value: chosen, onChange, children }) {
  return (
    <>
      <Field label={label}>
        <Row wrap>
          {options.map(({ value, ...chip }) => (
            <Chip
              key={value}
              {...chip}
              style={styles.chip}
              selected={value === chosen}
              onPress={() => onChange(value)}
            />
          ))}
        </Row>
      </Field>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
