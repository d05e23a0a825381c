import { TAP_TYPES } from '@baby-log/core';
import { getLocales } from 'expo-localization';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { latestTime } from '../domain/widget';
import i18n from '../i18n';
import { createFormat } from '../i18n/format';
import { radii, space } from '../theme';

// The library calls these as plain functions to make a picture: no hooks, no fragments, no `null`.

function Line({ text, color, size = 12, bold = false, lines = 2 }) {
  const style = { color, fontSize: size, fontWeight: bold ? 'bold' : 'normal' };
  return <TextWidget text={text} maxLines={lines} truncate="END" style={style} />;
}

function Summary({ labels, fedAt, now, format, palette: { tones } }) {
  return (
    <FlexWidget style={{ flex: 1, width: 0 }}>
      {labels.child && <Line text={labels.child} color={tones.text} bold lines={1} />}
      <Line text={labels.lastFeed} color={tones.quiet} />
      <Line
        text={fedAt ? format.ago(now - fedAt) : labels.noFeed}
        color={tones.text}
        size={18}
        bold
      />
      {/* The picture can be half an hour old. The clock time stays true meanwhile. */}
      {fedAt && <Line text={format.dayAndTime(fedAt, now)} color={tones.accent} size={14} bold />}
      {labels.synced && <Line text={labels.synced} color={tones.quiet} size={11} />}
    </FlexWidget>
  );
}

/** The time under the name is that of the newest entry, so it shows that a tap was taken. */
function TapButton({ type, babyId, name, time, palette }) {
  const [from, to] = palette.typeGradients[type];
  const style = {
    flex: 1,
    width: 0,
    height: 'match_parent',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundGradient: { from, to, orientation: 'TL_BR' },
  };
  return (
    <FlexWidget
      clickAction={type}
      clickActionData={babyId ? { babyId } : {}}
      accessibilityLabel={name}
      style={style}
    >
      <Line text={name} color={palette.onFill} size={16} bold />
      {time && <Line text={time} color={palette.onFill} />}
    </FlexWidget>
  );
}

function Ground({ label, palette, children }) {
  const style = {
    width: 'match_parent',
    height: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radii.xl,
    backgroundColor: palette.card,
  };
  return (
    <FlexWidget clickAction="OPEN_APP" accessibilityLabel={label} style={style}>
      {children}
    </FlexWidget>
  );
}

export default function AndroidWidget({ snapshot, taps, now, hasButtons, palette }) {
  const t = i18n.getFixedT(snapshot?.language ?? getLocales()[0].languageCode);
  if (!snapshot?.hasLog) {
    return (
      <Ground label={t('widget.openApp')} palette={palette}>
        <Line text={t('widget.openApp')} color={palette.tones.quiet} size={14} />
      </Ground>
    );
  }

  const { labels, language, uses24HourClock } = snapshot;
  const format = createFormat({ t, language, uses24HourClock });
  const fedAt = latestTime('feed', snapshot, taps);
  // A screen reader cannot read a picture.
  const spoken = [
    labels.child,
    labels.lastFeed,
    fedAt ? format.dayAndTime(fedAt, now) : labels.noFeed,
    labels.synced,
  ];
  return (
    <Ground label={spoken.filter(Boolean).join('. ')} palette={palette}>
      <Summary labels={labels} fedAt={fedAt} now={now} format={format} palette={palette} />
      {hasButtons && (
        <FlexWidget
          style={{
            flex: 1,
            width: 0,
            height: 'match_parent',
            flexDirection: 'row',
            flexGap: space.sm,
          }}
        >
          {TAP_TYPES.map((type) => {
            const latest = latestTime(type, snapshot, taps);
            const time = latest && format.time(latest);
            return (
              <TapButton
                key={type}
                type={type}
                babyId={snapshot.babyId}
                name={labels[type]}
                time={time}
                palette={palette}
              />
            );
          })}
        </FlexWidget>
      )}
    </Ground>
  );
}
