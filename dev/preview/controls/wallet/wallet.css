.wallet-pass,
.calendar-entry {
  padding: 12px 16px;
  border-radius: 12px;

  h3 {
    margin: 0;
    font: 15px/22px Poppins-SemiBold;
  }
}

.wallet-pass {
  background: #5b4dff;
  color: #fff;

  header {
    display: flex;
    align-items: center;
  }

  img {
    width: 40px;
    margin-inline-start: -10px;
  }

  dl {
    display: flex;
    flex-wrap: wrap;
    gap: 8px 24px;
    margin: 4px 0;
  }

  dt {
    font-size: 12px;
  }

  dd {
    margin: 0;
    font-family: Poppins-Medium;
  }
}

.calendar-entry {
  background: #f0efff;
}
