import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useBlocker from '../../hooks/account/useBlocker';
import Chip from '../Chip';
import Notice from '../Notice';

const SIGN_IN = { screen: 'Email', label: 'account.signIn' };
const ENTER_CODE = { screen: 'Join', label: 'account.enterCode' };
const WAYS_OUT = {
  deleting: [],
  question: [{ screen: 'Email', label: 'account.answer' }],
  signed_out: [SIGN_IN],
  joining: [{ screen: 'Join', label: 'account.details' }],
  needs_invite: [ENTER_CODE],
  secret_lost: [SIGN_IN, ENTER_CODE],
};

/** Says why sync is paused, if it is, and leads to where the parent can put it right. */
export default function BlockerNotice({ isBrief, maxScale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blocker = useBlocker();
  if (!blocker) return null;

  const chips = WAYS_OUT[blocker].map(({ screen, label }) => (
    <Chip
      key={screen}
      label={t(label)}
      maxScale={maxScale}
      testID={`follow-${blocker}`}
      onPress={() => navigation.navigate(screen)}
    />
  ));
  const message = t(isBrief ? 'sync.titles.paused' : `account.notices.${blocker}`);
  return (
    <Notice testID={`notice-${blocker}`} message={message} isBrief={isBrief} maxScale={maxScale}>
      {chips.length > 0 ? chips : null}
    </Notice>
  );
}
