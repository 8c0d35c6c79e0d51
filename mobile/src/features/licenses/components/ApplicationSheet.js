import { t } from '@pelota/rules/language';
import { capitalise } from '@pelota/rules/text/names';
import { ROLE_TITLES, categoryTitle } from '@pelota/rules/text/terms';
import { string } from 'yup';
import { useList, useWrite } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/Choices';
import { FormField } from '../../../components/FormField';
import { ReadPage } from '../../../components/ReadPage';
import { Sheet } from '../../../components/Sheet';
import { Fault } from '../../../components/Text';
import { useUser } from '../../../user/useUser';
import { optionsFrom } from '../../../utils/options';
import { useCheckedForm } from '../../../utils/useCheckedForm';
import { applyForLicense, listCategories } from '../endpoints';

const RULES = {
  type: string().required(() => t('Choose a type.')),
  category: string().required(() => t('Choose a category.')),
};

export function ApplicationSheet({ types, onClose }) {
  const roles = useUser()?.roles ?? [];
  const form = useCheckedForm(RULES, {
    type: types.find(type => roles.includes(type)) ?? '',
    category: '',
  });
  const { send, busy, error } = useWrite(applyForLicense, t('Your license application'));
  return (
    <Sheet title={t('Apply for a license')} onClose={onClose}>
      <ReadPage read={useList(listCategories)}>
        {categories => (
          <>
            <FormField
              form={form}
              name="type"
              as={ChoiceField}
              label={t('Type')}
              options={optionsFrom(ROLE_TITLES, types)}
            />
            <FormField
              form={form}
              name="category"
              as={ChoiceField}
              label={t('Category')}
              options={categories.map(value => ({
                value,
                title: capitalise(categoryTitle(value)),
              }))}
            />
            <Fault>{error?.message}</Fault>
            <Button
              title={t('Send application')}
              busy={busy}
              onPress={form.handleSubmit(async body => (await send({ body })) && onClose())}
            />
          </>
        )}
      </ReadPage>
    </Sheet>
  );
}
