import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import useInviteSending from '../../hooks/account/useInviteSending';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import usePalette from '../../hooks/usePalette';
import { radii, space } from '../../theme';
import Button from '../Button';
import Chip from '../Chip';
import Row from '../Row';
import ThemedText from '../ThemedText';

const LETTER_SPACING = 7;

/** An invite: the code, when it ends, and, while it is known to work, three ways to hand it over. */
export default function InviteCode({ invite, isChecking, isUnchecked }) {
  const { t } = useTranslation();
  const { qr } = usePalette();
  const format = useFormat();
  const day = format.day(invite.expires_at, useNow()).toLowerCase();
  const { isCopied, copy, send } = useInviteSending(invite);
  const [showsQr, setShowsQr] = useState(false);

  return (
    <>
      <ThemedText
        testID="invite-value"
        aria-label={[...invite.code].join(' ')}
        variant="display"
        tone={isUnchecked ? 'quiet' : 'accent'}
        centred
        selectable
        adjustsFontSizeToFit
        numberOfLines={1}
        style={styles.code}
      >
        {invite.code}
      </ThemedText>
      {!isUnchecked && (
        <>
          <ThemedText variant="caption" tone="quiet" centred>
            {t('invite.until', { day, time: format.time(invite.expires_at) })}
          </ThemedText>
          <Row wrap style={styles.chips}>
            <Chip
              icon={isCopied ? 'checkmark' : 'copy-outline'}
              label={t(isCopied ? 'invite.copied' : 'invite.copy')}
              testID="invite-copy"
              onPress={copy}
            />
            <Chip
              icon="qr-code-outline"
              label={t('invite.qr')}
              testID="invite-show-qr"
              selected={showsQr}
              onPress={() => setShowsQr(!showsQr)}
            />
          </Row>
          {showsQr && (
            <View
              role="img"
              aria-label={t('invite.qrLabel')}
              testID="invite-qr"
              style={[styles.qr, { backgroundColor: qr.paper }]}
            >
              <QRCode value={invite.link} size={168} color={qr.ink} backgroundColor={qr.paper} />
            </View>
          )}
          <Button
            label={t('invite.send')}
            testID="invite-send"
            disabled={isChecking}
            onPress={send}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The spacing also follows the last letter, which would push the code off centre.
  code: { letterSpacing: LETTER_SPACING, paddingLeft: LETTER_SPACING },
  chips: { justifyContent: 'center' },
  qr: { alignSelf: 'center', padding: space.xl, marginBottom: space.sm, borderRadius: radii.lg },
});
