import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { colors } from '@theme/tokens';
import { useContext, useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../feedback/Offline';
import { Header } from './Header';
import { usePullToRefresh } from './usePullToRefresh';

export interface ScreenLayoutProps {
  title: string;
  /** For a screen that draws its own top, as Home does. */
  hideHeader?: boolean;
  headerAction?: ReactNode;
  /** Stays under the header, from edge to edge. */
  top?: ReactNode;
  /** Stays at the foot, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a PagedList does; it then gets no margins. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

/** Every screen's frame: safe areas, header, offline banner, and a body that scrolls clear of the keyboard. */
export function Screen({
  title,
  hideHeader,
  headerAction,
  top,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  children,
}: ScreenLayoutProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const pull = usePullToRefresh(onRefresh);
  const pulls = onRefresh && Platform.OS !== 'web';
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: inTab ? 0 : insets.bottom }}
    >
      <KeyboardAvoidingView behavior="padding" style={column}>
        {!hideHeader && <Header title={title} canGoBack={!inTab} action={headerAction} />}
        <OfflineBanner />
        {top}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            // A keyboard can scroll only what it can reach.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              pulls ? (
                <RefreshControl {...pull} tintColor={colors.accent} colors={[colors.accent]} />
              ) : undefined
            }
            contentContainerClassName="grow gap-5 px-5 pb-8 pt-3"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 border-t border-line bg-page px-5 py-3">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const column = { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
