import { useState } from 'react';
import EmailCodeForm from '../components/account/EmailCodeForm';
import EmailForm from '../components/account/EmailForm';
import MergeQuestion from '../components/account/MergeQuestion';
import { STATE } from '../domain/standing';
import useEmailSteps from '../hooks/account/useEmailSteps';
import useStanding from '../hooks/account/useStanding';
import useLog from '../hooks/useLog';

/** Links an email, signs in on a new phone, or signs in again; and asks what follows from it. */
export default function EmailScreen({ route }) {
  const { email, state } = useStanding();
  const hasLog = useLog() !== null;
  const { mail, send, verify, forgetMail } = useEmailSteps();
  const [typed, setTyped] = useState();
  const [isOpenedToAnswer] = useState(state === STATE.asking);

  function changeAddress() {
    setTyped(mail.email);
    send.reset();
    verify.reset();
    forgetMail();
  }

  function purpose() {
    if (!hasLog) return 'newPhone';
    if (email) return 'again';
    return route.params?.next === 'invite' ? 'invite' : 'link';
  }

  if (isOpenedToAnswer || state === STATE.asking) return <MergeQuestion />;
  if (mail) {
    const steps = { mail, send, verify };
    return <EmailCodeForm key={mail.sentAt} {...steps} onChangeAddress={changeAddress} />;
  }
  return (
    <EmailForm purpose={purpose()} text={typed ?? email ?? ''} onChange={setTyped} send={send} />
  );
}
