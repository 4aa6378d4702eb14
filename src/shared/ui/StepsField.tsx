import { showToast } from '@shared/lib/feedback/toast';
import { newId } from '@shared/lib/id';
import { moved } from '@shared/lib/list';
import { MAX_STEPS, type StepText } from '@shared/lib/steps';
import { listItems } from '@shared/lib/text';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { IconButton } from './Button';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
    /** May hold blank steps; `checkedSteps` drops them on save. */
    steps: readonly StepText[];
    onChange: (steps: StepText[]) => void;
}

/** An ordered list of short texts. Return starts the next step, and pasted lines become steps. */
export function StepsField({ steps, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    // The empty last row already has its id, so it keeps the keyboard as it turns into a step.
    const [nextId, setNextId] = useState(newId);
    const [activeId, setActiveId] = useState<string>();
    const inputs = useRef(new Map<string, TextInput | null>());
    const rows = [...steps, { id: nextId, text: '' }];

    useEffect(() => {
        if (activeId) inputs.current.get(activeId)?.focus();
    }, [activeId]);

    // Fields are multi-line so that a paste keeps its line breaks; Return arrives as one too.
    const edit = (index: number, id: string, text: string): void => {
        const hasBreak = /[\r\n]/.test(text);
        const lines = hasBreak ? listItems(text) : [text];
        if (!lines.length) return;
        const typed = lines.map((line, place) => ({ id: place ? newId() : id, text: line }));
        const next = [...steps.slice(0, index), ...typed, ...steps.slice(index + 1)];
        if (next.length > MAX_STEPS) return showToast(t('common.steps.tooMany', { limit: MAX_STEPS }));
        const emptyRowId = id === nextId ? newId() : nextId;
        setNextId(emptyRowId);
        if (hasBreak) setActiveId(next[index + typed.length]?.id ?? emptyRowId);
        onChange(next);
    };

    return (
        <View className="rounded-3xl bg-card py-1 pl-4 pr-1">
            {rows.map(({ id, text }, index) => {
                const isStep = id !== nextId;
                const step = index + 1;
                return (
                    <View key={id} className="flex-row items-center">
                        <View className="min-w-7">
                            {isStep ? (
                                <Text variant="small" tone="muted">
                                    {step}
                                </Text>
                            ) : (
                                <Icon name="plus" size="sm" color="muted" />
                            )}
                        </View>
                        <Field
                            ref={input => void inputs.current.set(id, input)}
                            variant="bare"
                            multiline
                            className="flex-1"
                            label={isStep ? t('common.steps.step', { step }) : t('common.steps.add')}
                            placeholder={isStep ? undefined : t('common.steps.add')}
                            testID={isStep ? 'step-text' : 'step-new'}
                            value={text}
                            onFocus={() => setActiveId(id)}
                            onChangeText={typed => edit(index, id, typed)}
                        />
                        {isStep && index > 0 && (
                            <IconButton
                                variant="quiet"
                                icon="arrow-up"
                                label={t('common.steps.moveUp', { step })}
                                onPress={() => onChange(moved(steps, index, index - 1))}
                            />
                        )}
                        {isStep && (
                            <IconButton
                                variant="quiet"
                                icon="x"
                                label={t('common.steps.remove', { step })}
                                onPress={() => onChange(steps.filter(other => other.id !== id))}
                            />
                        )}
                    </View>
                );
            })}
        </View>
    );
}
