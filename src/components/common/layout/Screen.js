import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../../constants/theme';
import { useIsOffline } from '../../../hooks/api/useIsOffline';
import { useToastAnchor } from '../../../hooks/ui/useToastAnchor';
import { IconButton } from '../controls/IconButton';
import { Note } from '../feedback/Note';
import { QueryRefreshControl } from '../feedback/QueryRefreshControl';
import { hasData, QueryState } from '../feedback/QueryState';
import { KeyboardFrame } from './KeyboardFrame';
import { ScreenHeader } from './ScreenHeader';

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const canGoBack = useNavigationState(
    ({ type, routes }) => type === 'stack' && routes[0].key !== route.key,
  );
  return (
    canGoBack && (
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
    )
  );
}

/**
 * The frame of every screen: safe areas, header, offline banner, content and pinned footer.
 *
 * @param {object} props
 * @param {string} [props.title] Defaults to the team's name, which opens the team picker.
 * @param {React.ReactNode} [props.leading] Replaces the back button.
 * @param {React.ReactNode} [props.actions] Icon buttons on the right of the header.
 * @param {object[]} [props.queries] Children and footer wait for these, as in `QueryState`, and
 *   pulling down refetches them.
 * @param {boolean} [props.scrollable] False gives the children the whole area, with no padding.
 * @param {boolean} [props.surface] Uses the card colour as the background.
 * @param {string|null} [props.offlineMessage] The offline banner's second line.
 */
export function Screen({
  title,
  leading = <BackButton />,
  actions,
  queries = [],
  skeleton,
  scrollable = true,
  surface,
  offlineMessage,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const handleContentLayout = useToastAnchor();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  const isLoaded = queries.every(hasData);
  const showsFooter = isLoaded && Boolean(footer);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = showsFooter ? 0 : bottomInset;
  const backgroundColor = surface ? colors.surface : colors.background;
  const content = (
    <QueryState queries={queries} skeleton={skeleton}>
      {children}
    </QueryState>
  );

  return (
    <KeyboardFrame
      // The keyboard covers the home indicator, so its inset needs no room.
      bottomInset={bottomInset}
      style={[styles.fill, { backgroundColor, paddingTop: insets.top }]}
    >
      <ScreenHeader title={title} leading={leading} actions={actions} />
      {isOffline && (
        <Note
          tone="warning"
          icon="cloud-off-outline"
          title={t('common.offline.title')}
          message={offlineMessage === undefined ? t('common.offline.readOnly') : offlineMessage}
          style={styles.offlineBanner}
        />
      )}
      <View testID="screen-content" onLayout={handleContentLayout} style={styles.fill}>
        {scrollable || !isLoaded ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={
              queries.length > 0 ? <QueryRefreshControl queries={queries} /> : undefined
            }
            contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + contentInset }]}
          >
            {content}
          </ScrollView>
        ) : (
          <View style={[styles.fill, { paddingBottom: contentInset }]}>{content}</View>
        )}
      </View>
      {showsFooter && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.outlineVariant,
              paddingBottom: SPACING.md + bottomInset,
            },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  offlineBanner: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
