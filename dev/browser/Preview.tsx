import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { App } from '../../App';
import { Panel } from './panel/Panel';
import { Phone } from './phone/Phone';
import './preview.css';
import { browserServices } from './services';

const FRAMED_FROM_WIDTH = 800;

const app = <App services={browserServices} />;

export function Preview(): ReactNode {
  const framed = useWindowDimensions().width >= FRAMED_FROM_WIDTH;
  return (
    <div className={framed ? 'preview framed' : 'preview'}>
      <Phone>{app}</Phone>
      {framed && <Panel />}
    </div>
  );
}
