import { i18n } from '@shared/config/i18n';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Empty } from './Empty';

interface Props {
    /** Where "Go back" leads, when there is somewhere. */
    onBack?: () => void;
    /** Wraps the message, for a fence that stands outside the theme. */
    frame?: (message: ReactNode) => ReactNode;
    children: ReactNode;
}

/** Keeps an error inside one screen, and offers a way on. */
export class ErrorFence extends Component<Props, { failed: boolean }> {
    state = { failed: false };

    static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });

    private readonly retry = (): void => this.setState({ failed: false });

    render(): ReactNode {
        const { onBack, frame = message => message, children } = this.props;
        if (!this.state.failed) return children;
        return frame(
            <View className="flex-1 justify-center bg-page">
                <Empty icon="cloud" title={i18n.t('common.broken.title')} hint={i18n.t('common.broken.hint')}>
                    <Button label={i18n.t('common.broken.retry')} onPress={this.retry} />
                    {onBack && <Button variant="outlined" label={i18n.t('common.back')} onPress={onBack} />}
                </Empty>
            </View>
        );
    }
}
