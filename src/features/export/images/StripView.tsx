import type { ReactElement } from 'react';
import { Platform, Text, View, type TextStyle } from 'react-native';
import { getSpansText, type ColumnAlignment, type Span } from '@/domain/markdown/blocks';
import { BODY_FONT_SIZE, CELL_PADDING, MARKER_GAP, PAGE_COLORS, RULE_THICKNESS } from '../formats/pageStyle';
import { isOpenableLink, isRightToLeft } from '../formats/textProperties';
import type { Strip } from './strips';

const CODE_FONT_FAMILY = Platform.OS === 'ios' ? 'Menlo' : 'monospace';

interface StripViewProps {
  strip: Strip;
  /** Screen points per point of the paper. */
  scale: number;
}

interface SpansTextProps extends StripViewProps {
  spans: Span[];
  isBold?: boolean;
  alignment?: ColumnAlignment | null;
}

function getSpanStyle({ isBold, isItalic, isStruck, isCode, href }: Span): TextStyle {
  return {
    ...(isBold && { fontWeight: '700' }),
    ...(isItalic && { fontStyle: 'italic' }),
    ...(isCode && { fontFamily: CODE_FONT_FAMILY }),
    ...(isOpenableLink(href) && { color: PAGE_COLORS.link, textDecorationLine: 'underline' }),
    ...(isStruck && { textDecorationLine: 'line-through' }),
  };
}

function SpansText({ strip, scale, spans, isBold = false, alignment }: SpansTextProps): ReactElement {
  const style: TextStyle = {
    color: strip.color,
    fontSize: strip.fontSize * scale,
    lineHeight: strip.lineHeight * scale,
    minHeight: strip.lineHeight * scale,
    fontWeight: isBold ? '700' : '400',
    fontFamily: strip.item.block.kind === 'code' ? CODE_FONT_FAMILY : undefined,
    textAlign: alignment ?? (isRightToLeft(getSpansText(spans)) ? 'right' : 'left'),
  };
  return (
    <Text allowFontScaling={false} style={style}>
      {spans.map((span, index) => (
        <Text key={index} allowFontScaling={false} style={getSpanStyle(span)}>
          {index === spans.length - 1 ? span.text.replace(/\n$/, '') : span.text}
        </Text>
      ))}
    </Text>
  );
}

function StripContent({ strip, scale }: StripViewProps): ReactElement {
  const { content, item } = strip;
  const padding = strip.padding * scale;
  const ruleWidth = RULE_THICKNESS * scale;
  if (content.kind === 'rule')
    return <View style={{ height: ruleWidth, backgroundColor: PAGE_COLORS.rule }} />;
  if (content.kind === 'text') {
    return (
      <View
        style={{ padding, backgroundColor: item.block.kind === 'code' ? PAGE_COLORS.shading : undefined }}
      >
        <SpansText strip={strip} scale={scale} spans={content.spans} isBold={item.block.kind === 'heading'} />
      </View>
    );
  }
  // Each cell has a right and a bottom rule. The first column and the first row add the other two.
  const topRuleWidth = content.isHeader || strip.headerIndex === null ? ruleWidth : 0;
  return (
    <View
      style={{ flexDirection: 'row', backgroundColor: content.isHeader ? PAGE_COLORS.shading : undefined }}
    >
      {content.cells.map(({ spans, width, alignment }, index) => (
        <View
          key={index}
          style={{
            width: width * scale,
            paddingHorizontal: strip.fontSize * CELL_PADDING.horizontal * scale,
            paddingTop: padding - topRuleWidth,
            paddingBottom: padding - ruleWidth,
            borderColor: PAGE_COLORS.rule,
            borderTopWidth: topRuleWidth,
            borderLeftWidth: index === 0 ? ruleWidth : 0,
            borderRightWidth: ruleWidth,
            borderBottomWidth: ruleWidth,
          }}
        >
          <SpansText
            strip={strip}
            scale={scale}
            spans={spans}
            isBold={content.isHeader}
            alignment={alignment}
          />
        </View>
      ))}
    </View>
  );
}

export function StripView({ strip, scale }: StripViewProps): ReactElement {
  const { item, marker } = strip;
  const markerStyle: TextStyle = {
    width: item.indent * scale,
    [item.isRightToLeft ? 'paddingLeft' : 'paddingRight']: MARKER_GAP * scale,
    color: PAGE_COLORS.text,
    fontSize: BODY_FONT_SIZE * scale,
    lineHeight: strip.lineHeight * scale,
    textAlign: item.isRightToLeft ? 'left' : 'right',
  };
  return (
    <View style={{ flexDirection: item.isRightToLeft ? 'row-reverse' : 'row' }}>
      {item.indent > 0 && (
        <Text allowFontScaling={false} style={markerStyle}>
          {marker}
        </Text>
      )}
      <View style={{ flex: 1 }}>
        <StripContent strip={strip} scale={scale} />
      </View>
    </View>
  );
}
