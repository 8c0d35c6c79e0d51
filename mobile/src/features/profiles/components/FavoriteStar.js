import { t } from '@pelota/rules/language';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useList, useWrite } from '../../../api/hooks';
import { IconButton } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ignoreSecondTap } from '../../../components/doubleTap';
import { useIsMember, useUser } from '../../../user/useUser';
import { addFavorite, listFavorites, removeFavorite } from '../endpoints';

/** Shows a change at once, sends changes in the order made, and goes back if one fails. */
function useFavorite(teamId, member) {
  const stored = Boolean(
    useList(listFavorites, undefined, { skip: !member }).data?.some(each => each.teamId === teamId),
  );
  const [adding, removing] = [useWrite(addFavorite), useWrite(removeFavorite)];
  const [wish, setWish] = useState(null);
  const queue = useRef(Promise.resolve());
  if (wish?.sent && wish.starred === stored) setWish(null);

  const starred = wish?.starred ?? stored;
  function flip() {
    const made = { starred: !starred };
    setWish(made);
    queue.current = queue.current.then(async () => {
      const sent = (await (made.starred ? adding : removing).send({ id: teamId })) !== undefined;
      const outcome = sent ? { ...made, sent } : null;
      setWish(latest => (latest === made ? outcome : latest));
    });
  }
  return { starred, flip, change: adding.error ? adding : removing };
}

export function FavoriteStar({ teamId, label = t('Favorite') }) {
  const navigation = useNavigation();
  const user = useUser();
  const member = useIsMember();
  const { starred, flip, change } = useFavorite(teamId, member);
  const [explaining, setExplaining] = useState(false);

  function toggle() {
    ignoreSecondTap();
    if (member) flip();
    else if (user) setExplaining(true);
    else navigation.navigate('SignIn');
  }
  return (
    <>
      <IconButton
        role="switch"
        aria-checked={starred}
        label={label}
        icon={starred ? 'star' : 'star-outline'}
        tone="brand"
        onPress={toggle}
      />
      {explaining && (
        <Dialog
          title={t('For validated members')}
          line={t('You can follow teams once the federation validates your registration.')}
          onClose={() => setExplaining(false)}
        />
      )}
      {change.error && (
        <Dialog
          title={t('The favorite was not saved')}
          line={change.error.message}
          onClose={change.reset}
        />
      )}
    </>
  );
}
