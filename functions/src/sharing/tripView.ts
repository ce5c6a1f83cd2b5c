import {
  RIDE_STAGES,
  formatDayAndClock,
  getFirstName,
  getStageIndex,
  getViewerHeadline,
  isUnfinished,
  mapsLink,
  mayBeInVehicle,
  type Driver,
  type Ride,
  type RidePosition,
  type Trip,
} from '@kitna/core';
import { html } from 'hono/html';
import type { Markup, Page } from '../platform/page';
import { tripMap } from './tripMap';
import { TRIP_STYLE } from './tripStyle';
import { getTripDetail, getTripNotices } from './tripText';

const LIVE_REFRESH_SECONDS = 10;
/** An ended ride still refreshes, so that a page left open expires with its link. */
const ENDED_REFRESH_SECONDS = 120;

const stageBar = (ride: Ride): Markup | undefined => {
  const reached = getStageIndex(ride);
  if (reached < 0) return undefined;
  const stages = RIDE_STAGES.map(
    ({ label }, index) =>
      html`<li
        class="${index <= reached ? 'reached' : ''}"
        aria-current="${String(index === reached)}"
      >
        ${label}
      </li>`,
  );
  return html`<ol class="stages">
    ${stages}
  </ol>`;
};

const renderNotice = (text: string): Markup => html`<p class="card warning">${text}</p>`;

const driverCard = ({ name, vehicle, plate }: Driver, vehicleClass: string): Markup =>
  html`<section class="card driver" aria-label="Driver">
    <p><b>${name}</b><small>${vehicle ?? vehicleClass}</small></p>
    ${plate && html`<b class="plate">${plate}</b>`}
  </section>`;

// Addresses only: a stop's name can be the rider's private label for it.
const stopsCard = ({ pickup, drop }: Trip): Markup =>
  html`<ul class="card stops">
    <li class="pickup"><small>Pickup</small>${pickup.address}</li>
    ${drop && html`<li class="drop"><small>Drop</small>${drop.address}</li>`}
  </ul>`;

const mapsButton = (position: RidePosition): Markup =>
  html`<a class="button" href="${mapsLink(position)}">Open position in maps</a>`;

const lastSeen = ({ at }: RidePosition, now: number): Markup =>
  html`<p class="seen">Last position: ${formatDayAndClock(at, now)} IST</p>`;

const LIVE_FOOTNOTE = html`This page updates by itself. In an emergency,
  <a href="tel:112">call 112</a>.`;
const ENDED_FOOTNOTE = 'This link works for an hour after the ride’s end.';

interface SharedTrip {
  ride: Ride;
  position?: RidePosition;
  riderName: string;
}

/** Anyone with the link sees this, so it holds no surname, OTP, phone number or fare. */
export const renderTripView = ({ ride, position, riderName }: SharedTrip, now: number): Page => {
  const riderLabel = `${getFirstName(riderName)}’s ride`;
  const headline = getViewerHeadline(ride, now);
  const isLive = isUnfinished(ride) || mayBeInVehicle(ride, now);
  return {
    status: 200,
    title: `${riderLabel}: ${headline}`,
    style: TRIP_STYLE,
    refreshSeconds: isLive ? LIVE_REFRESH_SECONDS : ENDED_REFRESH_SECONDS,
    body: html`<div class="${isUnfinished(ride) ? 'map live' : 'map'}">
        ${tripMap(ride, position)} ${position && lastSeen(position, now)}
      </div>
      <div class="sheet">
        <hgroup>
          <p class="rider">${riderLabel}</p>
          <h1>${headline}</h1>
          <p><small>${getTripDetail(ride, now)}</small></p>
        </hgroup>
        ${getTripNotices(ride, now).map(renderNotice)} ${stageBar(ride)}
        ${ride.driver && driverCard(ride.driver, ride.vehicleClass)} ${stopsCard(ride.trip)}
        ${position && mapsButton(position)}
        <small class="footnote">${isLive ? LIVE_FOOTNOTE : ENDED_FOOTNOTE}</small>
      </div>`,
  };
};
