import {Component, type ReactNode} from 'react';
import {Card} from '../../components/layout/Card';
import {EmptyState} from '../../components/layout/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {i18n} from '../../core/i18n';
import {crashReports} from '../../device/crashReports';
import {splash} from '../../device/splash';

interface Props {
  children: ReactNode;
  onBack?: () => void;
  /** For a part that draws nothing of its own. */
  silent?: boolean;
}

/** Reports a crash while drawing, and lets the person carry on. */
export class ErrorBoundary extends Component<Props, {failed: boolean}> {
  state = {failed: false};

  static getDerivedStateFromError(): {failed: boolean} {
    return {failed: true};
  }

  componentDidCatch(error: unknown): void {
    crashReports.report(error);
    // After a crash in the first screen, nothing else would hide it.
    void splash.hide();
  }

  render(): ReactNode {
    const {children, onBack, silent} = this.props;
    if (!this.state.failed) return children;
    if (silent) return null;
    return (
      <Screen onBack={onBack}>
        <Card>
          <EmptyState
            icon="alert-circle-outline"
            tint="warning"
            title={i18n.t('shell:crashed')}
            message={i18n.t('shell:crashedHint')}
            action={{
              label: i18n.t('shell:carryOn'),
              onPress: () => this.setState({failed: false}),
            }}
          />
        </Card>
      </Screen>
    );
  }
}
