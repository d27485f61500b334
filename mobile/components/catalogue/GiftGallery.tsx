import { picturePath } from '@hometown-tax/contract';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, ScrollView, View } from 'react-native';
import { GiftPicture } from './GiftPicture';

const atListSize = (path?: string): string | undefined =>
  path?.replace(picturePath('', 'detail'), picturePath('', 'list'));

/** Pictures to swipe through, with a dot for each that also goes to it. */
export function GiftGallery({ images }: { images: string[] }): ReactElement {
  const { t } = useTranslation('catalogue');
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  if (images.length < 2) return <GiftPicture whole path={images[0]} preview={atListSize(images[0])} />;

  return (
    <View
      className="-mb-4"
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        className="aspect-square rounded-tile"
      >
        {width > 0 &&
          images.map((path, index) => (
            <GiftPicture key={index} whole path={path} preview={atListSize(path)} size={width} />
          ))}
      </ScrollView>
      <View className="flex-row justify-center">
        {images.map((_, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={t('gift.picture', { position: index + 1, count: images.length })}
            onPress={() => strip.current?.scrollTo({ x: index * width })}
            className="h-11 w-11 shrink items-center justify-center active:opacity-60"
          >
            <View className={`h-2 rounded-full ${index === shown ? 'w-6 bg-accent' : 'w-2 bg-muted/40'}`} />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
