// React Native's Modal. iOS presents one thing at a time, and a Modal that closes is still there for a moment. What is
// asked for meanwhile, be it another Modal, a picker or the share sheet, never shows and never answers.
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { presenter } from './presenter';

export default function Modal({ visible = true, ...props }) {
  return visible && <Presented {...props} />;
}

function Presented(props) {
  const [isShown] = useState(presenter.isFree);
  useEffect(() => (isShown ? presenter.present() : undefined), [isShown]);
  return isShown && <View {...props} />;
}
