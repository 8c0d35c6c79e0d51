import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useList, useWrite } from '../../../api/hooks';
import { IconButton } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { useIsMember, useUser } from '../../../user/useUser';
import { addFavorite, listFavorites, removeFavorite } from '../endpoints';

export function FavoriteStar({ teamId }) {
  const navigation = useNavigation();
  const user = useUser();
  const member = useIsMember();
  const starred = Boolean(
    useList(listFavorites, undefined, { skip: !member }).data?.some(each => each.teamId === teamId),
  );
  const [adding, removing] = [useWrite(addFavorite), useWrite(removeFavorite)];
  const change = starred ? removing : adding;
  const [explaining, setExplaining] = useState(false);

  function toggle() {
    if (member) change.send({ id: teamId });
    else if (user) setExplaining(true);
    else navigation.navigate('SignIn');
  }
  return (
    <>
      <IconButton
        role="switch"
        aria-checked={starred}
        label="Favorite"
        icon={starred ? 'star' : 'star-outline'}
        tone="brand"
        onPress={toggle}
      />
      {explaining && (
        <Dialog
          title="For validated members"
          line="You can follow teams once the federation validates your registration."
          onClose={() => setExplaining(false)}
        />
      )}
      {change.error && (
        <Dialog
          title="The favorite was not saved"
          line={change.error.message}
          onClose={change.reset}
        />
      )}
    </>
  );
}
