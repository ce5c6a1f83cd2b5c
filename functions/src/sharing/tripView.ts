import {
  RIDE_STAGES,
  formatClock,
  formatDayAndClock,
  isUnfinished,
  mapsLink,
  type Driver,
  type Ride,
  type RidePosition,
  type RideStatus,
  type Trip,
} from '@kitna/core';
import { html } from 'hono/html';
import type { Markup, Page } from '../platform/page';
import { tripMap } from './tripMap';
import { TRIP_STYLE } from './tripStyle';
import { tripWords } from './tripWords';

const LIVE_REFRESH_SECONDS = 10;
/** An ended ride still refreshes, so that a page left open expires with its link. */
const ENDED_REFRESH_SECONDS = 120;

const stageBar = (current: RideStatus): Markup | undefined => {
  const reached = RIDE_STAGES.findIndex(({ status }) => status === current);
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

const silenceNote = (ride: Ride): Markup | undefined => {
  if (!ride.silentSince || !isUnfinished(ride)) return undefined;
  const words = `No news from ${ride.partnerName} since ${formatClock(ride.silentSince)} IST.`;
  return html`<p class="card warning">${words}</p>`;
};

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

/** Anyone with the link sees this, so it holds no OTP, phone number or fare. */
export const tripView = (ride: Ride, position: RidePosition | undefined, now: number): Page => {
  const { headline, detail } = tripWords(ride, now);
  const live = isUnfinished(ride);
  return {
    status: 200,
    title: headline,
    style: TRIP_STYLE,
    refreshSeconds: live ? LIVE_REFRESH_SECONDS : ENDED_REFRESH_SECONDS,
    body: html`<div class="${live ? 'map live' : 'map'}">
        ${tripMap(ride, position)} ${position && lastSeen(position, now)}
      </div>
      <div class="sheet">
        <hgroup>
          <h1>${headline}</h1>
          <p><small>${detail}</small></p>
        </hgroup>
        ${silenceNote(ride)} ${stageBar(ride.status)}
        ${ride.driver && driverCard(ride.driver, ride.vehicleClass)} ${stopsCard(ride.trip)}
        ${position && mapsButton(position)}
        <small class="footnote">${live ? LIVE_FOOTNOTE : ENDED_FOOTNOTE}</small>
      </div>`,
  };
};
