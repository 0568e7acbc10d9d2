<!doctype html>
<!-- The source of sample.pdf: chromium --headless --no-pdf-header-footer --print-to-pdf=sample.pdf sample.html -->
<html lang="en">
  <meta charset="utf-8" />
  <title>Renovation proposal</title>
  <style>
    @page {
      size: A4;
      margin: 24mm 22mm;
    }
    body {
      font:
        11pt/1.5 'Liberation Sans',
        Arial,
        sans-serif;
      color: #111827;
    }
    h1 {
      font-size: 26pt;
      margin: 0 0 12pt;
    }
    h2 {
      font-size: 15pt;
      margin: 22pt 0 6pt;
      break-after: avoid;
    }
    p {
      margin: 0 0 9pt;
    }
    table {
      width: 100%;
      margin: 8pt 0 12pt;
      border-collapse: collapse;
    }
    th,
    td {
      padding: 5pt 8pt;
      border: 0.5pt solid #9ca3af;
      text-align: right;
    }
    th {
      background: #f2f1ed;
    }
    tr > :first-child {
      text-align: left;
    }
    .columns {
      columns: 2;
      column-gap: 24pt;
      text-align: justify;
    }
    .new-page {
      break-before: page;
    }
  </style>
  <h1>Renovation proposal</h1>
  <p>
    This sample shows what Plainleaf keeps from a PDF: headings, lists, tables and the reading order of
    columns. Edit anything, then export it.
  </p>
  <h2>Scope of work</h2>
  <p>
    The survey found water damage along the <b>north wall</b> and in the roof space. Work can start in March
    and takes about six weeks.
  </p>
  <ul>
    <li>Inspect the roof and replace broken tiles</li>
    <li>Replace the gutters on both sides</li>
    <li>Dry, plaster and paint the north wall</li>
  </ul>
  <h2>Estimate</h2>
  <table>
    <tr>
      <th>Item</th>
      <th>Days</th>
      <th>Cost</th>
    </tr>
    <tr>
      <td>Roof</td>
      <td>12</td>
      <td>4,800.00</td>
    </tr>
    <tr>
      <td>Gutters</td>
      <td>3</td>
      <td>950.00</td>
    </tr>
    <tr>
      <td>North wall</td>
      <td>15</td>
      <td>6,120.00</td>
    </tr>
    <tr>
      <td><b>Total</b></td>
      <td><b>30</b></td>
      <td><b>11,870.00</b></td>
    </tr>
  </table>
  <p>Prices include materials and disposal.</p>
  <h2 class="new-page">Living in the house during the work</h2>
  <div class="columns">
    <p>
      The house stays habitable throughout. Scaffolding goes up on the first morning and covers the north and
      east sides, so the side gate must remain unlocked on working days. The crew arrives at eight and leaves
      by five, and clears the path each evening.
    </p>
    <p>
      The back bedroom is out of use while the wall dries, which takes about two weeks with the machines
      running day and night. Furniture is moved to the landing and covered. If heavy rain is forecast, the
      roof is sheeted and the crew works indoors until the weather clears.
    </p>
  </div>
  <h2>Payment</h2>
  <ol>
    <li>A deposit of 20% reserves the start date.</li>
    <li>Another 40% is due when the roof is finished.</li>
    <li>The balance is due <i>after</i> the final inspection.</li>
  </ol>
</html>
