import { Component } from 'react';
import StoppedPage from './StoppedPage';

/** Shows a way back when a screen throws while drawing. React offers this only to a class. */
export default class CrashGuard extends Component {
  state = { crash: null };

  static getDerivedStateFromError(error) {
    return { crash: { reason: 'crashed', error } };
  }

  render() {
    return this.state.crash ? <StoppedPage {...this.state.crash} /> : this.props.children;
  }
}
