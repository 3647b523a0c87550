import Icon from '../../components/Icon';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { findProfile } from '../../state/profiles';
import { useSelect } from '../../state/storesContext';

export default function SessionOwner({ session }) {
  const owner = useSelect('profiles', (state) => findProfile(state, session.profileId));
  return (
    <Row testID="session-owner">
      <Icon name="person-circle-outline" />
      <Fill>
        <Text bold>{owner?.name}</Text>
      </Fill>
    </Row>
  );
}
