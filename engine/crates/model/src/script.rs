//! The East Asian scripts, whose characters are one em wide.

/// Han, kana and their punctuation, which are written without spaces. Korean uses spaces.
#[inline]
pub fn is_cjk(character: char) -> bool {
    character >= '\u{2e80}'
        && matches!(character,
            '\u{2e80}'..='\u{312f}' | '\u{3190}'..='\u{9fff}' | '\u{f900}'..='\u{faff}' | '\u{fe30}'..='\u{fe4f}'
            | '\u{ff00}'..='\u{ff9f}' | '\u{20000}'..='\u{3ffff}')
}

/// A Korean syllable block.
#[inline]
pub fn is_hangul(character: char) -> bool {
    matches!(character, '\u{ac00}'..='\u{d7a3}')
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn han_kana_and_full_width_punctuation_are_cjk() {
        assert!("漢かカ。，𠮷".chars().all(is_cjk));
    }

    #[test]
    fn korean_syllables_are_not_cjk() {
        assert!(is_hangul('한') && !is_cjk('한'));
    }
}
