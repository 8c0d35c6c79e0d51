import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { selectPeople } from '../../../state/signInSlice';

/** Leads to the sign-up, while the address has room for one more. */
export function AddPerson({ onLeave }) {
  const navigation = useNavigation();
  if (useSelector(selectPeople).length >= LIMITS.peopleAtAddress) return null;
  return (
    <Button
      small
      kind="quiet"
      icon="plus"
      title={t('Sign up a family member')}
      onPress={() => {
        onLeave?.();
        navigation.navigate('SignUp');
      }}
    />
  );
}
