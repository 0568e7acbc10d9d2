//! Marks the elements that are not part of an article, by their tag, role, names and shape.

use url::Url;

use crate::tree::{Clutter, Node, Tree, measure_text};

/// A linked heading with no more text than this around it advertises another page.
const MAX_TEASER_LENGTH: usize = 400;
/// Only a section name or a date precedes the heading of a teaser.
const MAX_KICKER_LENGTH: usize = 60;
/// A caption is a sentence or two.
const MAX_CAPTION_LENGTH: usize = 300;
const MIN_LINK_CARD_LENGTH: usize = 100;

/// `host` is the page's own host name.
pub(crate) fn mark_clutter(tree: &mut Tree, title_index: Option<usize>, host: Option<&str>) {
    let title_article = title_index.and_then(|index| {
        tree.list_ancestors(index).filter(|&ancestor| tree.nodes[ancestor].get_tag() == "article").last()
    });
    let mut index = 1;
    while let Some(node) = tree.nodes.get(index) {
        // Syntax highlighters name their tokens "comment", "meta" and "tag".
        let next_index = if matches!(node.get_tag(), "pre" | "code") { node.end_index } else { index + 1 };
        if node.text_length > 0 && !matches!(node.get_tag(), "" | "html" | "body" | "main" | "pre" | "code") {
            let is_other_article = node.get_tag() == "article"
                && title_article.is_some_and(|article| !tree.contains(article, index));
            tree.nodes[index].clutter =
                if is_other_article { Clutter::OtherProse } else { classify_element(tree, index) };
        }
        index = next_index;
    }
    mark_teasers(tree, title_index, host);
}

fn classify_element(tree: &Tree, index: usize) -> Clutter {
    let node = &tree.nodes[index];
    let mut has_clutter_name = false;
    for attribute in &node.element.attributes {
        let value = &*attribute.value;
        match &*attribute.name.local {
            // A section's identifier repeats its heading, which may be any word.
            "id" if is_named_after_heading(tree, index, value) => {}
            "itemprop"
                if matches!(value, "keywords" | "publisher" | "articleSection" | "interactionStatistic") =>
            {
                return Clutter::Likely;
            }
            "class" | "id" | "itemprop" | "role" | "data-testid" | "data-component" => {
                match classify_names(value) {
                    Clutter::OtherProse => return Clutter::OtherProse,
                    Clutter::Likely => has_clutter_name = true,
                    Clutter::None => {}
                }
            }
            "style" if value.contains("none") && value.replace(' ', "").contains("display:none") => {
                return Clutter::Likely;
            }
            "hidden" if value != "until-found" => return Clutter::Likely,
            "aria-hidden" if value == "true" => return Clutter::Likely,
            _ => {}
        }
    }
    let has_descendant =
        |tags: &[&str]| tree.get_subtree(index).iter().any(|descendant| tags.contains(&descendant.get_tag()));
    let is_clutter = match node.get_tag() {
        "nav" | "dialog" => return Clutter::OtherProse,
        "aside" | "menu" | "figcaption" | "label" => true,
        "footer" if tree.nodes[node.parent_index].get_tag() != "blockquote" => return Clutter::OtherProse,
        "form" => !has_descendant(&["h1", "article"]),
        "figure" => {
            !has_descendant(&["table", "pre", "blockquote"])
                && (has_clutter_name || node.text_length <= MAX_CAPTION_LENGTH)
        }
        "table" | "thead" | "tbody" | "tr" | "td" | "th" | "caption" => {
            has_clutter_name && node.link_length * 2 > node.text_length
        }
        _ if is_captioned_image(tree, index) || is_link_card(tree, index) => true,
        _ => has_clutter_name && !is_embedded_post(tree, index) && !is_inside_sentence(tree, index),
    };
    if is_clutter { Clutter::Likely } else { Clutter::None }
}

fn is_named_after_heading(tree: &Tree, index: usize, id: &str) -> bool {
    let normalize = |text: &str| {
        text.chars().filter(|character| character.is_alphabetic()).collect::<String>().to_lowercase()
    };
    let is_heading = |node: &Node| node.get_heading_level().is_some();
    let node = &tree.nodes[index];
    if is_heading(node) || is_heading(&tree.nodes[node.parent_index]) {
        return true;
    }
    let first_child = tree.list_children(index).find(|&child| tree.nodes[child].text_length > 0);
    node.get_tag() == "section"
        && id != "comments"
        && first_child.is_some_and(|child| {
            is_heading(&tree.nodes[child]) && normalize(&tree.collect_text(child)) == normalize(id)
        })
}

/// An element named like a picture that holds one image and one short text below it.
fn is_captioned_image(tree: &Tree, index: usize) -> bool {
    let node = &tree.nodes[index];
    let is_picture_word = |word: &str| {
        ["image", "img", "photo", "picture"].iter().any(|known| word.eq_ignore_ascii_case(known))
    };
    let subtree = tree.get_subtree(index);
    node.get_tag() == "div"
        && node.text_length <= MAX_CAPTION_LENGTH
        && node.element.get_attribute("class").is_some_and(|class| split_words(class).any(is_picture_word))
        && subtree
            .iter()
            .take_while(|node| !node.get_tag().is_empty() || node.text_length == 0)
            .any(|node| node.get_tag() == "img")
        && subtree.iter().all(|node| node.get_heading_level().is_none() && node.get_tag() != "li")
}

/// A run of headlines inside a sentence, which the page shows on hover.
fn is_link_card(tree: &Tree, index: usize) -> bool {
    let node = &tree.nodes[index];
    node.get_tag() == "span"
        && node.link_length == node.text_length
        && node.text_length >= MIN_LINK_CARD_LENGTH
        && tree.list_children(index).filter(|&child| tree.nodes[child].get_tag() == "a").count() > 2
}

/// A quoted social media post is content, although its wrapper is named "social" or "widget".
fn is_embedded_post(tree: &Tree, index: usize) -> bool {
    let text_length = tree.nodes[index].text_length;
    tree.get_subtree(index)
        .iter()
        .any(|node| node.get_tag() == "blockquote" && node.text_length == text_length && node.link_length > 0)
}

/// A short inline element after other text of its paragraph, such as a date or a name.
fn is_inside_sentence(tree: &Tree, index: usize) -> bool {
    const MAX_PHRASE_LENGTH: usize = 60;
    let node = &tree.nodes[index];
    let parent = &tree.nodes[node.parent_index];
    let is_hidden =
        |class: &str| class.contains("hidden") || class.contains("only") || class.contains("reader");
    !node.is_block
        && node.text_length <= MAX_PHRASE_LENGTH
        && matches!(parent.get_tag(), "p" | "li" | "td" | "dd")
        && parent.text_length > node.text_length * 2
        && !node.element.get_attribute("class").is_some_and(is_hidden)
}

fn classify_names(names: &str) -> Clutter {
    let mut clutter = Clutter::None;
    for name in names.split_ascii_whitespace() {
        // State classes, a post's taxonomy and conditional utility classes do not say what the element is.
        let is_descriptive = !["has-", "no-", "with-", "is-", "tag-", "category-"]
            .iter()
            .any(|prefix| name.starts_with(prefix))
            && !name.contains([':', '[']);
        if matches!(name, "hidden" | "hide" | "d-none") && !names.contains([':', '-'])
            || is_screen_reader_class(name)
        {
            clutter = Clutter::Likely;
        }
        for word in split_words(name).filter(|_| is_descriptive) {
            match classify_word(&word.to_ascii_lowercase()) {
                Clutter::OtherProse => return Clutter::OtherProse,
                Clutter::Likely => clutter = Clutter::Likely,
                Clutter::None => {}
            }
        }
    }
    clutter
}

fn is_screen_reader_class(name: &str) -> bool {
    matches!(name, "sr-only" | "visually-hidden" | "visuallyhidden" | "screen-reader-text")
}

/// Splits "post-shareBar_2" into "post", "share" and "Bar".
fn split_words(name: &str) -> impl Iterator<Item = &str> {
    let words = name.as_bytes().chunk_by(|left, right| {
        left.is_ascii_alphabetic()
            && (right.is_ascii_lowercase() || (left.is_ascii_uppercase() && right.is_ascii_uppercase()))
    });
    words.filter(|word| word.len() > 1).filter_map(|word| str::from_utf8(word).ok())
}

#[rustfmt::skip]
fn classify_word(word: &str) -> Clutter {
    const PREFIXES: &[&str] = &[
        "advert", "breadcrumb", "byline", "newsletter", "recirc", "recommend", "related", "share", "sharing",
        "social", "sponsor", "subscri",
    ];
    match word {
        "comment" | "comments" | "commentlist" | "disqus" | "replies" | "respond" | "cookie" | "cookies" | "consent"
        | "gdpr" => Clutter::OtherProse,
        // Navigation and page furniture.
        "nav" | "navbar" | "navigation" | "navbox" | "menu" | "toolbar" | "sidebar" | "aside" | "complementary" | "rail"
        | "footer" | "contentinfo" | "masthead" | "pagination" | "pager" | "toc" | "skip" | "search" | "login" | "modal"
        | "popup" | "dialog" | "overlay" | "tooltip" | "popover" | "noprint" | "nocontent" | "editsection" | "headerlink"
        // Advertising and promotion.
        | "ad" | "ads" | "adsense" | "dfp" | "banner" | "promo" | "promotion" | "cta" | "signup" | "donate" | "outbrain"
        | "taboola" | "trending" | "popular" | "teaser" | "readmore" | "follow" | "rating" | "likes"
        // Information about the article or its pictures.
        | "author" | "authors" | "bio" | "meta" | "metadata" | "date" | "timestamp" | "published" | "tags" | "categories"
        | "copyright" | "disclaimer" | "disclosure" | "caption" | "credit" | "credits" | "gallery" | "slideshow"
        | "carousel" | "player" | "pullquote" => Clutter::Likely,
        _ if PREFIXES.iter().any(|prefix| word.starts_with(prefix)) => Clutter::Likely,
        _ => Clutter::None,
    }
}

/// Marks the largest small wrapper around each heading that is a link to another page of the site.
/// A heading that links elsewhere names a product or a source that the article is about.
fn mark_teasers(tree: &mut Tree, title_index: Option<usize>, host: Option<&str>) {
    for index in 1..tree.nodes.len() {
        let node = &tree.nodes[index];
        if node.get_heading_level().is_none() || node.text_length == 0 || node.link_length < node.text_length
        {
            continue;
        }
        let href = (index..node.end_index)
            .chain(tree.list_ancestors(index))
            .find_map(|related_index| tree.nodes[related_index].element.get_attribute("href"))
            .unwrap_or_default();
        if href.contains('#') || Url::parse(href).is_ok_and(|url| host.is_some() && url.host_str() != host) {
            continue;
        }
        let is_small = |&ancestor: &usize| {
            let count_preceding_length =
                || tree.nodes[ancestor..index].iter().map(|node| measure_text(&node.text)).sum::<usize>();
            tree.nodes[ancestor].text_length <= MAX_TEASER_LENGTH
                && count_preceding_length() <= MAX_KICKER_LENGTH
                && !title_index.is_some_and(|title| tree.contains(ancestor, title))
        };
        let wrapper = tree.list_ancestors(index).take_while(is_small).last();
        if let Some(wrapper) = wrapper.filter(|&wrapper| tree.nodes[wrapper].clutter == Clutter::None) {
            tree.nodes[wrapper].clutter = Clutter::Likely;
        }
    }
}
