import { t } from '@pelota/rules/language';
import { fold, hasWords } from '@pelota/rules/text/names';
import { labelled } from '@pelota/rules/text/punctuation';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { gap, layout, palette } from '../theme';
import { FieldFrame, SearchField } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Note, Text } from './Text';
import { Touch } from './Touch';

const SEARCH_FROM = 9;

/** Options `{value, title, detail?}`, a row each. */
export function OptionList({ options, value, onChange, none = t('Nothing matches.') }) {
  return (
    <FlatList
      data={options}
      keyExtractor={option => String(option.value)}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={16}
      contentContainerStyle={styles.list}
      ListEmptyComponent={<Note centred>{none}</Note>}
      renderItem={({ item }) => (
        <Touch
          role="radio"
          aria-checked={item.value === value}
          style={styles.option}
          onPress={() => onChange(item.value)}
        >
          <View style={layout.fill}>
            <Text kind="name" tone={item.value === value ? 'brand' : 'bright'}>
              {item.title}
            </Text>
            {Boolean(item.detail) && <Note>{item.detail}</Note>}
          </View>
          {item.value === value && <Icon name="check" tone="brand" />}
        </Touch>
      )}
    />
  );
}

export const OptionSearch = props => (
  <View style={styles.search}>
    <SearchField label={t('Search')} {...props} />
  </View>
);

/** A sheet for choosing among many options. */
export function Picker({ title, options, value, onChange, onClose }) {
  const [search, setSearch] = useState('');
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= SEARCH_FROM && <OptionSearch value={search} onChange={setSearch} />}
      <OptionList
        options={options.filter(option => hasWords(search)(fold(option.title)))}
        value={value}
        onChange={chosen => {
          onClose();
          onChange(chosen);
        }}
      />
    </Sheet>
  );
}

/** A field that shows what is chosen, its `title`, and opens the way to choose. */
export function ChosenField({ label, icon, error, title, onPress }) {
  return (
    <FieldFrame label={label} icon={icon} error={error}>
      <Touch
        label={title ? labelled(label, title) : t('{{label}}: choose', { label })}
        style={styles.chosen}
        onPress={onPress}
      >
        <Text tone={title ? 'bright' : 'faint'} style={layout.fill}>
          {title ?? t('Choose')}
        </Text>
        <Icon name="chevron-down" />
      </Touch>
    </FieldFrame>
  );
}

export function PickerField({ label, icon, error, ...choice }) {
  const [open, setOpen] = useState(false);
  const title = choice.options.find(option => option.value === choice.value)?.title;
  return (
    <>
      <ChosenField {...{ label, icon, error, title }} onPress={() => setOpen(true)} />
      {open && <Picker title={label} onClose={() => setOpen(false)} {...choice} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: gap.x4, paddingTop: gap.x3 },
  list: { padding: gap.x4 },
  option: {
    ...layout.row,
    minHeight: 52,
    paddingVertical: gap.x2,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  chosen: { ...layout.row, flex: 1, minHeight: 58 },
});
