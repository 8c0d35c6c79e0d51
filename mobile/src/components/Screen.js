import { t } from '@pelota/rules/language';
import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gap, layout, palette } from '../theme';
import { IconButton } from './Button';
import { Note, Text } from './Text';

/** The name of the person whose screen it is, where that needs saying. */
export const OwnerName = createContext(null);

function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('Back|to the last screen')}
      onPress={() => navigation.goBack()}
    />
  );
}

/** A screen's frame. A `tab` has a large title; any other has a way back. A `wide` one's content fills a browser. */
export function Screen({ title, titleLines = 2, subtitle, tab, wide, actions, children }) {
  const insets = useSafeAreaInsets();
  const owner = useContext(OwnerName);
  return (
    <View
      style={[
        styles.screen,
        !wide && layout.column,
        { paddingTop: insets.top },
        !tab && { paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.header}>
        {!tab && <BackButton />}
        <View style={layout.fill}>
          <Text
            kind={tab ? 'title' : 'heading'}
            role="heading"
            aria-level={1}
            numberOfLines={titleLines}
          >
            {title}
          </Text>
          {owner && (
            <Note tone="brand" numberOfLines={1}>
              {owner}
            </Note>
          )}
          {Boolean(subtitle) && <Note numberOfLines={1}>{subtitle}</Note>}
        </View>
        {actions}
      </View>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen's scrolling content. */
export const Page = props => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={layout.page}
    {...props}
  />
);

/** Keeps a screen's main action under the thumb. */
export const Footer = props => <View style={styles.footer} {...props} />;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  header: {
    ...layout.column,
    ...layout.row,
    gap: gap.x3,
    minHeight: 64,
    paddingHorizontal: gap.x4,
    paddingVertical: gap.x2,
  },
  footer: {
    paddingHorizontal: gap.x4,
    paddingVertical: gap.x3,
    gap: gap.x2,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
});
