import {Children, type ReactElement} from 'react';
import {Platform, Text, type TextProps} from 'react-native';
import {useLanguage} from '../../../localization/i18n';
import {directionOf} from '../../../localization/languages';
import {fontFamilyFor, hasArabic} from '../../../styles/fonts';
import {colors, textStyles, type Tone} from '../../../styles/theme';

export interface StyledTextProps extends TextProps {
  tone?: Tone;
  center?: boolean;
}

/** The side where the page's lines start, whatever the script of the text. Phones swap left and right themselves. */
export const useStartSide = (): 'left' | 'right' => (directionOf(useLanguage()) === 'rtl' && Platform.OS === 'web' ? 'right' : 'left');

const textIn = (variant: keyof typeof textStyles) =>
  function StyledText({tone = 'text', center, style, ...props}: StyledTextProps): ReactElement {
    const startSide = useStartSide();
    const {size, bold} = textStyles[variant];
    const text = Children.toArray(props.children)
      .filter(child => typeof child === 'string')
      .join('');
    const look = {
      color: colors[tone],
      fontFamily: fontFamilyFor(text, bold),
      fontSize: size,
      lineHeight: Math.round(size * (hasArabic(text) ? 1.7 : 1.45)),
      textAlign: center ? 'center' : startSide,
    } as const;
    return <Text role={variant === 'title' ? 'heading' : undefined} {...props} style={[look, style]} />;
  };

export const Title = textIn('title');
export const Heading = textIn('heading');
export const Body = textIn('body');
export const Strong = textIn('strong');
export const Small = textIn('small');
export const Caption = textIn('caption');
