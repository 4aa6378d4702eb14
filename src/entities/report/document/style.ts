import { PAPER_MARGIN, type Paper } from '@shared/lib/printing/paper';
import { LINE, PAGE_WIDTH } from './pages';

// iOS prints 1.25 CSS pixels to the point and Chromium 1.33, so a page sized for iOS fits both.
const PIXELS_PER_POINT = 1.25;
const SAFETY = 8;

export const pageHeight = (paper: Paper): number =>
    Math.floor((paper.height - 2 * PAPER_MARGIN) * PIXELS_PER_POINT) - SAFETY;

export const styleSheet = (paper: Paper): string => `
@page{size:${paper.width}pt ${paper.height}pt;margin:${PAPER_MARGIN}pt}
*{box-sizing:border-box;margin:0;padding:0}
body{font:11px/${LINE}px -apple-system,Roboto,"Helvetica Neue",Arial,sans-serif;color:#1e1e20;background:#fff;
overflow-wrap:anywhere;-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
.page{width:${PAGE_WIDTH}px;min-height:${pageHeight(paper)}px;margin:0 auto;display:flex;flex-direction:column}
.page+.page{page-break-before:always;break-before:page}
main{flex:1}
h1{font-size:22px;line-height:28px;letter-spacing:-.4px}
.range{font-size:14px;line-height:20px;font-weight:600}
h2{font-size:13px;line-height:18px;padding:12px 0 4px}
h3{font-size:11px;padding-top:3px}
p{padding-bottom:3px}
svg{display:block}
table{width:100%;table-layout:fixed;border-spacing:0}
th,td{text-align:left;vertical-align:top;padding-right:10px}
th{font-size:10px;font-weight:400;color:#5c5b59;padding-bottom:3px}
.n{text-align:right;padding-right:0;font-variant-numeric:tabular-nums}
.total td{font-weight:700;border-top:1px solid #1e1e20;padding-top:4px;padding-bottom:3px}
.part td{color:#454443;padding-bottom:1px}
.part td:first-child{padding-left:12px}
.plain td{border-top:1px solid #d2cec8;padding-top:2px;padding-bottom:2px}
.key{display:flex;flex-wrap:wrap;gap:0 14px;font-size:10px;color:#5c5b59}
.key span{display:flex;align-items:center;gap:3px}
footer{border-top:1px solid #d2cec8;padding-top:5px;font-size:9.5px;line-height:13px;color:#5c5b59}
footer div{display:flex;justify-content:space-between}
@media screen{.page{margin:24px auto 48px}}`;
