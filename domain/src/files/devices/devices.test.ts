import { describe, expect, it } from 'vitest';
import {
  contentsOf,
  csv,
  dexcomFile,
  dexcomRow,
  ecgFile,
  edfFile,
  eventsFile,
  libreFile,
  libreRow,
  linesOf,
  nightsFile,
  omronFile,
  outcomeOf,
  ringFile,
} from '../testing/fixtures';
import { CPAP_EVENT } from './resmed';

describe('Dexcom', () => {
  it.each(['EGV', 'VGE'])('reads %s rows, and neither alerts nor calibrations', (event) => {
    const file = dexcomFile([
      dexcomRow('2024-03-16T02:20:00', 140, 'Calibration', ''),
      dexcomRow('2024-03-16T02:21:46', 120, event),
    ]);
    expect(linesOf(file, { zone: 'America/New_York' })).toEqual(['glucose 2024-03-16T06:21:46 120']);
  });

  it('keeps low and high readings at the limits, flagged, and converts mmol/L', () => {
    const rows = ['Niedrig', '"5,5"', 'High'].map((value, minute) => dexcomRow(`2024-03-16T02:0${minute}:00`, value));
    expect(contentsOf(dexcomFile(rows, 'mmol/L')).samples).toMatchObject([
      { value: 40, limit: 'low' },
      { value: 99.09 },
      { value: 400, limit: 'high' },
    ]);
  });

  it('keeps different values at one time, but an exact repeat once', () => {
    const rows = [150, 180, 150].map((value) => dexcomRow('2024-03-16T02:00:00', value));
    expect(contentsOf(dexcomFile(rows)).samples.map(({ value }) => value)).toEqual([150, 180]);
  });

  it("untangles the repeated hour by the transmitter's clock", () => {
    const rows = [
      ['01:10', 101, 600],
      ['01:10', 103, 4200],
      ['01:40', 102, 2400],
      ['01:40', 104, 6000],
    ].map(([time, value, clock]) => dexcomRow(`2024-11-03T${time}:00`, value, 'EGV', clock));
    expect(linesOf(dexcomFile(rows), { zone: 'America/New_York' })).toEqual([
      'glucose 2024-11-03T05:10:00 101',
      'glucose 2024-11-03T05:40:00 102',
      'glucose 2024-11-03T06:10:00 103',
      'glucose 2024-11-03T06:40:00 104',
    ]);
  });

  it("refuses values that do not fit the header's unit", () => {
    expect(outcomeOf(dexcomFile([dexcomRow('2024-03-16T02:00:00', 5.5)]))).toMatchObject({
      code: 'badValue',
      row: 4,
      value: '5.5',
    });
  });
});

describe('LibreView', () => {
  it('reads the historic series and not scans', () => {
    const file = libreFile([libreRow('03-20-2021 05:38 PM', 127), 'Libre,S1,03-20-2021 05:40 PM,1,,131,']);
    expect(linesOf(file)).toEqual(['glucose 2021-03-20T17:38:00 127']);
  });

  it('finds its columns by place in an unknown language', () => {
    const file = csv(
      'Laite,Sarjanumero,Aika,Tyyppi,Aiempi mmol/L,Skannattu mmol/L',
      'Libre,S1,20.3.2021 17.38,0,"6,0",',
    );
    expect(linesOf(file)).toEqual(['glucose 2021-03-20T17:38:00 108.09']);
  });

  it('refuses a decimal comma that lost its quotes', () => {
    expect(outcomeOf(libreFile([libreRow('20-03-2021 17:38', '4,9')], 'mmol/L'))).toMatchObject({
      code: 'badValue',
      value: '4,9',
    });
  });
});

describe('Omron', () => {
  it.each(['Average', 'Keskiarvo'])('keeps single TruRead readings and drops their %s', (label) => {
    const file = omronFile([`24 mei 2026,09:33,121,81,52,${label}`, '24 mei 2026,09:33,116,80,53,TruRead']);
    expect(linesOf(file)).toEqual(['bp 2026-05-24T09:33:00 116/80', 'hr 2026-05-24T09:33:00 53']);
  });

  it("uses each row's own zone, and needs no pulse", () => {
    const file = csv(
      '測定日,タイムゾーン,最高血圧（mmHg）,最低血圧（mmHg）,脈拍（bpm）',
      '2026/02/05 7:08,Asia/Tokyo,140,90,',
    );
    expect(linesOf(file, { zone: 'Europe/Paris' })).toEqual(['bp 2026-02-04T22:08:00 140/90']);
  });

  it("stops at a report's next table", () => {
    const file = omronFile([
      'Jan 6 2025,08:46,117,76,-,-',
      '',
      'Date,Time,Weight (lbs),Body fat',
      'Jan 6 2025,09:00,160,30',
    ]);
    expect(linesOf(file)).toEqual(['bp 2025-01-06T08:46:00 117/76']);
  });

  it('refuses pressures that are the wrong way round', () => {
    expect(outcomeOf(omronFile(['Jan 6 2025,08:46,76,117,60,-']))).toMatchObject({ code: 'badValue', value: '117' });
  });
});

describe('O2Ring', () => {
  it('leaves out each mark of no reading', () => {
    const file = ringFile([
      '22:20:56 Mar 06 2025,92,78,0',
      '22:21:00 Mar 06 2025,--,--,0',
      '22:21:04 Mar 06 2025,255,65535,0',
      '22:21:08 Mar 06 2025,255,"65,535",0',
    ]);
    expect(linesOf(file)).toEqual(['hr 2025-03-06T22:20:56 78', 'spo2 2025-03-06T22:20:56 92']);
  });
});

describe('Apple ECG', () => {
  it("reads the trace, at the file's own offset", () => {
    const [sample] = contentsOf(ecgFile(), { zone: 'Asia/Tokyo' }).samples;
    const at = Date.parse('2024-05-06T05:08:09Z');
    expect(sample).toMatchObject({ at, endAt: at + 30_000, offsetMin: 120 });
    expect(sample.ecg).toEqual({ classification: 'sinusRhythm', rateHz: 100.5, microvolts: Array(3015).fill(-12.25) });
  });

  it('reads unquoted decimal commas', () => {
    expect(contentsOf(ecgFile({ rate: '100,5', value: '-12,25' }))).toEqual(contentsOf(ecgFile()));
  });

  it('keeps an unknown verdict as text', () => {
    const verdict = 'No Atrial Fibrillation';
    expect(contentsOf(ecgFile({ verdict })).samples[0].ecg.classification).toBe(verdict);
  });

  it('refuses half a recording', () => {
    expect(outcomeOf(ecgFile({ count: 1500 }))).toMatchObject({ code: 'cutOff' });
  });
});

describe('ResMed', () => {
  it('dates each used night by the noon that it starts, across a change of the clocks', () => {
    expect(linesOf(nightsFile(), { zone: 'America/New_York' })).toEqual([
      'cpapAhi 2024-03-09T17:00:00 2.3/410',
      'cpapAhi 2024-03-12T16:00:00 0/95',
    ]);
  });

  it("takes an event's stamp as its end", () => {
    expect(contentsOf(eventsFile()).samples).toMatchObject([
      { value: CPAP_EVENT.obstructive, at: Date.parse('2024-03-09T23:09:48Z'), endAt: Date.parse('2024-03-09T23:10Z') },
      { value: CPAP_EVENT.arousal, at: Date.parse('2024-03-10T01:00Z') },
    ]);
  });

  it('reads oximetry where there is any, and says so where there is none', () => {
    const oximetry = (values) => edfFile('09.03.2423.00.00', 2, [{ label: 'SpO2.1s', records: [values] }]);
    expect(linesOf(oximetry([-1, 94]))).toEqual(['spo2 2024-03-09T23:00:01 94']);
    expect(outcomeOf(oximetry([-1, -1]))).toMatchObject({ code: 'noReadings' });
  });

  it('refuses a file cut anywhere after its signature', () => {
    const file = nightsFile();
    for (let length = 8; length < file.length; length++) {
      expect(outcomeOf(file.subarray(0, length))).toMatchObject({ code: 'cutOff' });
    }
  });
});
