import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Mark } from './timeline';

const SHAPES: Record<Mark, string> = {
    all: 'h-3 w-3 rounded-full bg-leaf',
    some: 'h-1.5 w-3 rounded-b-full bg-leaf',
    none: 'h-3 w-3 rounded-full border-[1.5px] border-outline',
    open: 'h-1 w-1 rounded-full bg-muted',
    break: 'h-0.5 w-3 bg-water',
};

/** Each mark has a shape of its own, so colour is never needed to read it. */
export function DayMark({ mark }: { mark?: Mark }): ReactNode {
    return <View className="h-3 w-3 items-center justify-center">{mark && <View className={SHAPES[mark]} />}</View>;
}
