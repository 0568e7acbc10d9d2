use crate::read_fragment;

#[test]
fn sections_start_at_level_two() {
    assert_eq!(read_fragment("<h3>Plan</h3><h4>Cost</h4>"), "## Plan\n\n### Cost");
}

#[test]
fn a_wrapped_heading_is_kept_without_its_permalink() {
    assert_eq!(
        read_fragment(r##"<div><h2 id="search"><span>Search</span><a href="#search">¶</a></h2></div>"##),
        "## Search"
    );
}

#[test]
fn whitespace_collapses_around_emphasis() {
    assert_eq!(read_fragment("<p> A\n <b>very  <i>good</i> </b>idea</p>"), "A **very *good*** idea");
}

#[test]
fn one_break_ends_a_line_and_two_end_a_paragraph() {
    assert_eq!(read_fragment("a<br>b<br> <br>c"), "a\\\nb\n\nc");
}

#[test]
fn lists_keep_their_numbers_and_nesting() {
    assert_eq!(read_fragment(r#"<ol start="4"><li>a<ul><li>b</ul><li>c</ol>"#), "4. a\n   - b\n5. c");
}

#[test]
fn a_reversed_list_counts_down() {
    assert_eq!(read_fragment("<ol reversed><li>a<li>b</ol>"), "2. a\n\n1) b");
}

#[test]
fn merged_cells_keep_the_others_in_their_columns() {
    let html = r#"<table><tr><th colspan="2">a<th>b<tr><td rowspan="2">c<td>d<td>e<tr><td>f<td>g</table>"#;
    assert_eq!(read_fragment(html), "| a | | b |\n| --- | --- | --- |\n| c | d | e |\n| | f | g |");
}

#[test]
fn a_cell_named_like_clutter_is_kept() {
    let html = r#"<table><tr><th>When<th>Note<tr><td class="date">May<td class="comment">Late</table>"#;
    assert_eq!(read_fragment(html), "| When | Note |\n| --- | --- |\n| May | Late |");
}

#[test]
fn a_quote_keeps_its_attribution() {
    assert_eq!(
        read_fragment("<blockquote><p>Read.</p><footer>Ann</footer></blockquote>"),
        "> Read.\n>\n> Ann"
    );
}

#[test]
fn code_keeps_its_language_indentation_and_comments() {
    let html =
        "<pre><code class=\"language-js\">if (a) {\n  <span class=\"comment\">// b</span>\n}</code></pre>";
    assert_eq!(read_fragment(html), "```js\nif (a) {\n  // b\n}\n```");
}

#[test]
fn a_relative_link_becomes_absolute() {
    assert_eq!(
        read_fragment(r#"<p>See the <a href="../plan?a=1">plan</a>.</p>"#),
        "See the [plan](https://example.com/plan?a=1)."
    );
}

#[test]
fn a_base_element_overrides_the_page_address() {
    let html = r#"<base href="/docs/"><p>See the <a href="plan">plan</a>.</p>"#;
    assert_eq!(read_fragment(html), "See the [plan](https://example.com/docs/plan).");
}

#[test]
fn a_script_link_becomes_text() {
    assert_eq!(read_fragment(r#"<p>See the <a href="javascript:open()">plan</a>.</p>"#), "See the plan.");
}
