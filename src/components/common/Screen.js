import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Background } from './Background';
import { EdgeFade } from './EdgeFade';
import { ScreenHeader } from './ScreenHeader';
import { ScreenMessages } from './ScreenMessages';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { spacing } from '../../styles/layout';

// A footer does not scroll, so larger text would leave no space for the content.
const FOOTER_MAX_FONT_SCALE = 1.25;

/**
 * The frame of every screen: background, safe areas, header, content, footer and toasts.
 *
 * @param {'tab' | 'stack' | 'sheet' | 'full'} props.kind How the screen is presented.
 * @param {string} [props.title] Shows the standard header, with `headerAccessory` on its right.
 * @param {React.ReactNode} [props.header] Replaces the standard header.
 * @param {React.ReactNode} [props.backdrop] Artwork drawn behind everything.
 * @param {React.ReactNode} [props.footer] Stays at the bottom while the content scrolls.
 * @param {boolean} [props.isScrollable] When false, `children` fill the space without padding.
 */
export function Screen({
  kind,
  title,
  headerAccessory,
  header = title && <ScreenHeader kind={kind} title={title} accessory={headerAccessory} />,
  backdrop,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  // A sheet starts below the status bar, and the tab bar covers the home indicator.
  const paddingTop = kind === 'sheet' ? spacing.lg : Math.max(insets.top, spacing.sm) + spacing.xs;
  const bottomInset = kind === 'tab' ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <Background style={{ paddingTop }}>
      {backdrop}
      {header && <View style={styles.header}>{header}</View>}
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            automaticallyAdjustKeyboardInsets
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: contentInset + spacing.lg }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {header && !backdrop && kind !== 'full' && <EdgeFade edge="top" color="backgroundTop" />}
        {isScrollable && footer && <EdgeFade edge="bottom" color="background" />}
        <ScreenMessages bottomInset={contentInset} />
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          <MaxFontScaleContext value={FOOTER_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
        </View>
      )}
    </Background>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
