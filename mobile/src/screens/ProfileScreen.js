import { useState } from 'react';
import NewChildForm from '../components/profile/NewChildForm';
import ProfileForm from '../components/profile/ProfileForm';
import useLastKnown from '../hooks/useLastKnown';
import useLog from '../hooks/useLog';

/** The profile of the child with the route's `id`, or of the one on screen. With `isNew`, a child to add. */
export default function ProfileScreen({ route }) {
  const { baby, children } = useLog();
  const [id] = useState((children.find((child) => child.id === route.params?.id) ?? baby).id);
  const child = useLastKnown(children.find((each) => each.id === id));
  return route.params?.isNew ? <NewChildForm /> : <ProfileForm child={child} />;
}
