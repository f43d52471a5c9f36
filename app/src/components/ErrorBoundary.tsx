import { Component, type ReactNode } from 'react';
import { t } from '../i18n';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { ErrorState } from './states';

type Props = {
  /** What stands in for failed children: a whole screen, a line among other cards, or nothing. */
  size: 'screen' | 'card' | 'unseen';
  children: ReactNode;
};

/** Keeps one part's fault from taking the rest, above all SOS, down with it. React itself reports the error. */
export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError = (): { hasFailed: boolean } => ({ hasFailed: true });

  retry = (): void => this.setState({ hasFailed: false });

  render(): ReactNode {
    const { size, children } = this.props;
    if (!this.state.hasFailed) return children;
    if (size === 'unseen') return null;
    if (size === 'card')
      return (
        <Notice
          tone="poor"
          message={t('shell.crash.part')}
          action={{ label: t('common.retry'), onPress: this.retry }}
        />
      );
    return (
      <Screen title={t('common.appName')}>
        <ErrorState message={t('shell.crash.message')} onRetry={this.retry} />
      </Screen>
    );
  }
}
