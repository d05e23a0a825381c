import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import IconButton from './IconButton';
import Row from './Row';
import ThemedText from './ThemedText';

/** A screen's title and `subtitle`, after a back arrow if `back` is set. Children go at the right. */
export default function Header({ title, subtitle, back = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={0} style={[styles.header, back && styles.withBack]}>
      {back && (
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          testID="back"
          onPress={() => navigation.goBack()}
        />
      )}
      {title && (
        <View style={styles.title}>
          <ThemedText role="heading" variant="title" maxScale={1.25}>
            {title}
          </ThemedText>
          {subtitle && (
            <ThemedText
              variant="label"
              tone="accent"
              maxScale={1.25}
              numberOfLines={1}
              testID="subtitle"
            >
              {subtitle}
            </ThemedText>
          )}
        </View>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingVertical: space.xs, paddingHorizontal: space.lg },
  withBack: { paddingLeft: space.xs },
  title: { flex: 1 },
});
