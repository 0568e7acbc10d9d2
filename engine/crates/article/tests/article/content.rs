use plainleaf_article::read_article;
use plainleaf_model::EngineError;

use crate::{PROSE, read_bytes, read_fragment, read_page};

fn read_title(head: &str, body: &str) -> Option<String> {
    read_article(format!("<head>{head}</head>{body}<p>{PROSE}</p>").as_bytes(), None, None).unwrap().title
}

#[test]
fn the_title_is_the_heading_that_matches_the_metadata() {
    let title = read_title("<title>A new library | Daily</title>", "<h1>Daily</h1><h2>A New Library</h2>");
    assert_eq!(title.unwrap(), "A New Library");
}

#[test]
fn a_short_page_name_wins_over_a_long_site_name() {
    let title =
        read_title("<title>Paths - The Runtime Manual</title>", "<h1>The Runtime Manual</h1><h2>Paths</h2>");
    assert_eq!(title.unwrap(), "Paths");
}

#[test]
fn without_a_heading_the_title_drops_the_site_name() {
    assert_eq!(read_title("<title>A new library | Daily</title>", "").unwrap(), "A new library");
}

#[test]
fn navigation_sidebars_and_footers_are_dropped() {
    let html = r#"<nav><a href="/">Home</a></nav><main><h1>Library</h1><p>PROSE</p></main>
        <div class="sidebar"><p>PROSE</p></div><footer><p>PROSE</p></footer>"#;
    assert_eq!(read_page(html), "# Library\n\nPROSE\n");
}

#[test]
fn comments_longer_than_the_article_are_dropped() {
    let html =
        format!(r#"<div><p>PROSE Article.</p></div><div id="comments">{}</div>"#, "<p>PROSE</p>".repeat(5));
    assert_eq!(read_page(&html), "PROSE Article.\n");
}

#[test]
fn a_following_article_is_dropped() {
    let html = "<article><h1>Library</h1><p>PROSE</p></article><article><h2>Pool</h2><p>PROSE</p><p>PROSE</p></article>";
    assert_eq!(read_page(html), "# Library\n\nPROSE\n");
}

#[test]
fn clutter_inside_the_article_is_dropped() {
    let fragments = [
        r#"<div class="inlineAd">Buy now</div>"#,
        "<p>Advertisement</p>",
        r#"<p style="display: none">Hidden</p>"#,
        "<figure><img><figcaption>A photo</figcaption></figure>",
        r#"<p>Read more: <a href="/pool">The pool closes</a></p>"#,
        r#"<div><h3><a href="/pool">The pool closes</a></h3><p>A summary.</p></div>"#,
        r#"<ul><li><a href="/a">Sport</a><li><a href="/b">Weather</a></ul>"#,
        "<script>track()</script><style>p {}</style>",
    ];
    for html in fragments {
        assert_eq!(read_fragment(html), "", "{html}");
    }
}

#[test]
fn a_link_to_another_site_is_content() {
    assert_eq!(
        read_fragment(r#"<p><a href="https://example.org/">Source</a></p>"#),
        "[Source](https://example.org/)"
    );
}

#[test]
fn a_product_heading_that_links_to_another_site_is_content() {
    let html = r#"<div><h2><a href="https://example.org/">Lamp</a></h2><p>Bright.</p></div>"#;
    assert_eq!(read_fragment(html), "## [Lamp](https://example.org/)\n\nBright.");
}

#[test]
fn a_date_inside_a_sentence_is_content() {
    assert_eq!(
        read_fragment(r#"<p>It opens on <span class="date">5 May</span> at noon.</p>"#),
        "It opens on 5 May at noon."
    );
}

#[test]
fn an_introduction_outside_the_main_block_is_kept() {
    let body = "<p>PROSE</p>".repeat(10);
    let html = format!(
        r#"<header><h1>Library</h1><p class="lead">First, PROSE</p></header><div class="body">{body}</div>"#
    );
    assert!(read_page(&html).starts_with("# Library\n\nFirst, PROSE\n\nPROSE"));
}

#[test]
fn an_article_split_into_similar_blocks_is_whole() {
    let html = format!(
        r#"<div class="part">{}</div><div class="part"><p>Last, PROSE</p></div>"#,
        "<p>PROSE</p>".repeat(10)
    );
    assert!(read_page(&html).ends_with("PROSE\n\nLast, PROSE\n"));
}

#[test]
fn a_wrapper_named_like_clutter_keeps_its_article() {
    assert_eq!(
        read_page(r#"<div class="sidebar-layout"><h1>Library</h1><p>PROSE</p></div>"#),
        "# Library\n\nPROSE\n"
    );
}

#[test]
fn a_layout_table_is_unwrapped() {
    let html = format!(
        r#"<table><tr><td>Site<td>Date<tr><td><a href="/">Home</a><td>{}</table>"#,
        "PROSE<br><br>".repeat(8)
    );
    assert_eq!(read_page(&html), ["PROSE\n"; 8].join("\n"));
}

#[test]
fn pages_without_prose_have_no_article() {
    let pages = [
        String::new(),
        r#"<div id="root"></div><noscript>Enable JavaScript</noscript>"#.to_owned(),
        "<h1>Sign in</h1><form><label>Email</label><input><button>Go</button></form>".to_owned(),
        format!(r#"<div class="cookie-notice"><p>{PROSE}</p></div><footer>{PROSE}</footer>"#),
        format!(r#"<ul><li><a href="/a">{PROSE}</a><li><a href="/b">{PROSE}</a></ul>"#),
    ];
    for html in pages {
        assert_eq!(read_bytes(html.as_bytes(), None), Err(EngineError::NoArticle), "{html}");
    }
}
