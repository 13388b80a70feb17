import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  Fragment,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';

/** Longer than the gap between two typed letters. */
const SETTLE_MS = 1500;

export type LongListRef = {
  scrollToIndex: (index: number) => void;
  scrollToOffset: (offset: number) => void;
};

type LongListProps<Item> = Pick<FlashListProps<Item>, 'keyExtractor' | 'getItemType'> & {
  ref?: Ref<LongListRef>;
  items: Item[];
  draw: (item: Item, index: number) => ReactElement;
  /** How many items fill the screen. */
  screenful: number;
  /** The list starts again from the top when this changes. */
  subject?: string;
  top?: ReactNode;
  onScroll?: (offset: number) => void;
};

/**
 * FlashList measures its rows over several passes, and lays out every item before it shows one. So
 * the first screenful is drawn directly, and it gets the rest after a pause or at the first scroll.
 */
export function LongList<Item>({
  ref,
  items,
  draw,
  screenful,
  subject = '',
  top,
  onScroll,
  ...props
}: LongListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const scrolled = useRef(false);
  const [settledOn, setSettledOn] = useState<string>();
  const settled = settledOn === subject;
  const rest = useMemo(
    () => (settled ? items.slice(screenful) : undefined),
    [settled, items, screenful],
  );

  useEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    const timer = setTimeout(() => setSettledOn(subject), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [subject]);

  const heights = useRef({ content: Infinity, list: 0 });
  function settleIfShort(measured: Partial<typeof heights.current>) {
    const { content, list } = Object.assign(heights.current, measured);
    if (content <= list && items.length > screenful) setSettledOn(subject);
  }

  useImperativeHandle(ref, () => {
    // A frame later, the items are there to scroll to.
    function onceSettled(scroll: (flashList: FlashListRef<Item>) => unknown) {
      setSettledOn(subject);
      requestAnimationFrame(() => list.current && scroll(list.current));
    }
    return {
      scrollToOffset: (offset) =>
        onceSettled((flashList) => flashList.scrollToOffset({ offset, animated: true })),
      scrollToIndex: (index) =>
        onceSettled((flashList) =>
          index < screenful
            ? flashList.scrollToOffset({ offset: 0, animated: false })
            : flashList.scrollToIndex({ index: index - screenful, animated: false }),
        ),
    };
  }, [subject, screenful]);

  return (
    <FlashList
      contentContainerStyle={{ paddingBottom: 16 }}
      data={rest}
      drawDistance={250}
      onContentSizeChange={(_, content) => settleIfShort({ content })}
      onLayout={({ nativeEvent }) => settleIfShort({ list: nativeEvent.layout.height })}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          {top}
          {items.slice(0, screenful).map((item, index) => (
            <Fragment key={index}>{draw(item, index)}</Fragment>
          ))}
        </>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        scrolled.current = contentOffset.y > 0;
        if (scrolled.current) setSettledOn(subject);
        onScroll?.(contentOffset.y);
      }}
      ref={list}
      renderItem={({ item, index }) => draw(item, screenful + index)}
      {...props}
    />
  );
}
