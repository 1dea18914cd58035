.workbench .surfaces {
  h3 {
    margin: 8px 0 0;
    color: #4b5563;
    font: 13px/18px Poppins-Medium;
  }

  svg {
    width: 14px;
    vertical-align: -2px;
  }

  input[type='url'] {
    flex: 1;
    min-width: 0;
    padding: 8px 12px;
    border: 1px solid #868e9c;
    border-radius: 12px;
    outline: revert;
    font: 12px/16px Poppins-Regular;
  }

  .caption,
  .title,
  .detail {
    display: -webkit-box;
    overflow: hidden;
    font:
      11px/16px Poppins-Regular,
      Vazirmatn-Regular;
    text-align: start;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  .caption {
    -webkit-line-clamp: 1;
  }

  .title {
    font:
      13px/18px Poppins-SemiBold,
      Vazirmatn-SemiBold;
  }

  .headline {
    font:
      26px/34px Poppins-Bold,
      Vazirmatn-Bold;
  }

  .widget,
  .live-activity {
    padding: 14px;
    border-radius: 22px;
    background: #5b4dff;
    color: #fff;
    text-align: start;
  }

  .widget {
    display: grid;
    grid-template-rows: 1fr;
    align-items: start;

    &[data-list='bloodCards'] {
      background: #c81e3a;
    }
  }

  .live-activity {
    display: grid;
    grid-template-columns: auto 1fr auto;
    align-items: center;
    gap: 12px;

    svg {
      width: 32px;
    }
  }

  .home-screen,
  .small-screens {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 12px;
    min-height: 160px;
  }

  .lock-screen,
  .watch {
    display: grid;
    align-content: center;
    gap: 6px;
    padding: 10px;

    .widget {
      padding: 8px 10px;
      border-radius: 16px;
    }

    .headline {
      font-size: 18px;
      line-height: 24px;
    }
  }

  .lock-screen {
    border-radius: 22px;
    background: linear-gradient(#2f2794, #15122b);

    .widget {
      background: rgb(255 255 255 / 14%);
    }

    .detail {
      display: none;
    }
  }

  .watch {
    border: 4px solid #4b5563;
    border-radius: 32px;
    background: #000;
  }
}
