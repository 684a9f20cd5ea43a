import BottomSheet, { BottomSheetFooter, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../../constants/theme';
import { KeyboardFrame } from '../layout/KeyboardFrame';
import { Overlay } from './Overlay';
import { ToneText } from '../display/ToneText';

// The library takes the footer as a component type. A context keeps that type stable, so that a
// render of the sheet does not remount the footer's buttons.
const FooterContext = createContext(null);

// The library's own background and handle are screen-reader stops that do nothing.
function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

function SheetFooter(props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { footer, onHeightChange } = useContext(FooterContext);
  return (
    <BottomSheetFooter {...props}>
      <View
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}
      >
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </BottomSheetFooter>
  );
}

/** The backdrop, in an area that ends at the keyboard, so that a sheet's fields and footer stay above it. */
function SheetOverlay({ label, onDismiss, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={label} onDismiss={onDismiss}>
      <KeyboardFrame testID="sheet-frame" bottomInset={insets.bottom} style={styles.fill}>
        <View style={styles.fill}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={() => onDismiss()}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
          />
          {children}
        </View>
      </KeyboardFrame>
    </Overlay>
  );
}

/**
 * A bottom sheet as tall as its content, which scrolls above the pinned `footer`. It renders
 * nothing while closed. `label` names a sheet that has no `title`.
 */
export function Sheet({
  visible = true,
  onDismiss,
  title,
  label = title,
  subtitle,
  leading,
  trailing,
  footer,
  draggableContent = true,
  children,
}) {
  const insets = useSafeAreaInsets();
  // The content leaves room for the footer, so the sheet's measured height always includes it.
  const [footerHeight, setFooterHeight] = useState(0);
  if (!visible) return null;

  return (
    <SheetOverlay label={label} onDismiss={onDismiss}>
      <FooterContext value={{ footer, onHeightChange: setFooterHeight }}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={draggableContent}
          onClose={onDismiss}
          topInset={insets.top + SPACING.xl}
          footerComponent={SheetFooter}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetScrollView>
            <View
              style={[
                styles.content,
                !footer && styles.contentWithoutFooter,
                { marginBottom: footerHeight },
              ]}
            >
              {title ? (
                <View style={styles.header}>
                  {leading}
                  <View style={styles.fill}>
                    <Text role="heading" variant="titleLarge" numberOfLines={2}>
                      {title}
                    </Text>
                    {subtitle ? <ToneText variant="bodyMedium">{subtitle}</ToneText> : null}
                  </View>
                  {trailing}
                </View>
              ) : null}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
    </SheetOverlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: { borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: SPACING.xs,
    marginVertical: SPACING.sm + SPACING.xxs,
    borderRadius: RADIUS.pill,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  contentWithoutFooter: { paddingBottom: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
