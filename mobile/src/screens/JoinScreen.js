import { useEffect, useEffectEvent, useState } from 'react';
import JoinForm from '../components/account/JoinForm';
import JoinPreview from '../components/account/JoinPreview';
import JoinWaiting from '../components/account/JoinWaiting';
import useJoin from '../hooks/account/useJoin';

function JoinSteps({ linkedCode, linkedKey, isChosen }) {
  const { choice, isWaiting, join, nameForm, check, isChecking, error } = useJoin(linkedKey);
  const [text, setText] = useState(linkedCode);
  const [checkedText, setCheckedText] = useState(linkedCode);

  function checkText() {
    setCheckedText(text);
    check(text);
  }

  // On the link's own page the parent has seen the code, and has already said to go on here.
  const goOn = useEffectEvent(() => isChosen && check(linkedCode));
  useEffect(() => void goOn(), []);

  if (isWaiting) return <JoinWaiting />;
  if (choice) return <JoinPreview choice={choice} join={join} nameForm={nameForm} />;
  return (
    <JoinForm
      text={text}
      onChange={setText}
      onCheck={checkText}
      isChecking={isChecking}
      error={text === checkedText ? error : null}
      isFromLink={linkedCode !== ''}
    />
  );
}

export default function JoinScreen({ route }) {
  const linkedCode = route.params?.code ?? '';
  // A newer link, opened while this screen is up, starts over.
  return (
    <JoinSteps
      key={linkedCode}
      linkedCode={linkedCode}
      linkedKey={route.params?.key}
      isChosen={route.params?.in === 'browser'}
    />
  );
}
