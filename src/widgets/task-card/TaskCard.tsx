import { useCard } from '@features/draw-card/useCard';
import { Appear } from '@shared/ui/Appear';
import { Card } from '@shared/ui/Card';
import { useState, type ReactNode } from 'react';
import { ActiveFilters } from './ActiveFilters';
import { MoreSheet } from './MoreSheet';
import { NoSuggestion } from './NoSuggestion';
import { SuggestedTask } from './SuggestedTask';

/** The one small thing to do now. */
export function TaskCard(): ReactNode {
    const { view, state } = useCard();
    const [sheetOpen, setSheetOpen] = useState(false);
    const openSheet = (): void => setSheetOpen(true);
    return (
        <Appear>
            <Card className="gap-2 overflow-hidden pb-2">
                <ActiveFilters filters={state} />
                {view.kind === 'task' ? (
                    <SuggestedTask suggestion={view} onMore={openSheet} />
                ) : (
                    <NoSuggestion view={view} onMore={openSheet} />
                )}
            </Card>
            {sheetOpen && (
                <MoreSheet
                    suggestion={view.kind === 'task' ? view : undefined}
                    filters={state}
                    onClose={() => setSheetOpen(false)}
                />
            )}
        </Appear>
    );
}
