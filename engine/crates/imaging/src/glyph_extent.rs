//! How far a text's ink reaches above and below the baseline, in font sizes. Text faces agree on these values to
//! within about 5%, except for the x-height.

const ASCENDER_HEIGHT: f32 = 0.71;
const SHORT_ASCENDER_HEIGHT: f32 = 0.64;
const X_HEIGHT: f32 = 0.49;
const DESCENDER_DEPTH: f32 = 0.21;
const COMMA_DEPTH: f32 = 0.14;
/// Where the ink of these marks begins, above the baseline.
const DASH_HEIGHT: f32 = 0.22;
const QUOTE_HEIGHT: f32 = 0.42;
/// Scripts without case, such as Chinese, fill most of the em square.
const CASELESS_HEIGHT: f32 = 0.8;
const CASELESS_DEPTH: f32 = 0.1;

pub(crate) struct GlyphExtent {
    pub ascent: f32,
    pub descent: f32,
}

fn get_ascent(character: char) -> f32 {
    match character {
        'b' | 'd' | 'f' | 'h' | 'k' | 'l' | 'ß' | 'ł' | 'б' | 'ф' => ASCENDER_HEIGHT,
        't' => SHORT_ASCENDER_HEIGHT,
        // The ink band leaves out detached dots and accents.
        _ if character.is_lowercase() => X_HEIGHT,
        _ if character.is_alphabetic() && !character.is_uppercase() => CASELESS_HEIGHT,
        '.' | ',' | ':' | ';' | '-' | '–' | '—' | '=' | '+' | '_' => X_HEIGHT,
        _ => ASCENDER_HEIGHT,
    }
}

fn get_descent(character: char) -> f32 {
    match character {
        'g' | 'j' | 'p' | 'q' | 'y' | 'ç' | 'ş' | 'ğ' | 'ą' | 'ę' | 'р' | 'у' | 'ф' => {
            DESCENDER_DEPTH
        }
        '(' | ')' | '[' | ']' | '{' | '}' | '@' | '|' => DESCENDER_DEPTH,
        ',' | ';' | 'Q' | '_' | 'д' | 'ц' | 'щ' => COMMA_DEPTH,
        '-' | '–' | '—' | '=' | '•' | '·' => -DASH_HEIGHT,
        '\'' | '"' | '‘' | '’' | '“' | '”' | '*' | '°' => -QUOTE_HEIGHT,
        _ if character.is_alphabetic() && !character.is_lowercase() && !character.is_uppercase() => {
            CASELESS_DEPTH
        }
        _ => 0.0,
    }
}

impl GlyphExtent {
    pub fn predict(text: &str) -> Self {
        Self {
            ascent: text.chars().map(get_ascent).fold(X_HEIGHT, f32::max),
            descent: text.chars().map(get_descent).fold(-QUOTE_HEIGHT, f32::max),
        }
    }

    /// Returns how much a font size derived from this extent counts beside those of other words.
    pub fn get_weight(&self) -> f32 {
        match (self.ascent >= ASCENDER_HEIGHT, self.descent == COMMA_DEPTH) {
            (true, false) => 1.0,
            (true, true) => 0.5,
            (false, _) => 0.1,
        }
    }
}
