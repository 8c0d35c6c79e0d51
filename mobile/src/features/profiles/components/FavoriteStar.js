import { t } from '@pelota/rules/language';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useList } from '../../../api/hooks';
import { useChoices } from '../../../api/outbox';
import { IconButton } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ignoreSecondTap } from '../../../components/doubleTap';
import { useIsMember, useUser } from '../../../user/useUser';
import { listFavorites, starTeam } from '../endpoints';

/** A change shows at once, and is kept until the server has it. */
function useFavorite(teamId, member, subject) {
  const stored = useList(listFavorites, undefined, { skip: !member }).data ?? [];
  const { choices, choose } = useChoices(listFavorites);
  const starred =
    choices.find(({ key }) => key === teamId)?.value ?? stored.some(each => each.teamId === teamId);
  const flip = () =>
    choose({ key: teamId, value: !starred, subject, request: starTeam(teamId, !starred) });
  return { starred, flip };
}

export function FavoriteStar({ teamId, label = t('Favorite') }) {
  const navigation = useNavigation();
  const user = useUser();
  const member = useIsMember();
  const { starred, flip } = useFavorite(teamId, member, label);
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
    </>
  );
}
